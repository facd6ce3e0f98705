"""Writes the guide's and the CV Workshop's text, with or without a language model."""

import asyncio
import logging
from dataclasses import dataclass
from functools import cache
from typing import Annotated, Protocol

import httpx
from fastapi import Depends
from pydantic import BaseModel, Field, SecretStr, ValidationError

from app.core.errors import UnavailableError
from app.core.settings import get_settings

logger = logging.getLogger(__name__)

MAX_OUTPUT_TOKENS = 400
TEMPERATURE = 0.3


@dataclass(frozen=True)
class Prompt:
    """`library_text` is the answer composed from the catalogue, without a model."""

    instructions: str
    user_text: str
    library_text: str


class ProviderUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("guide_resting", "The guide is resting, try again soon")


class TextProvider(Protocol):
    uses_model: bool

    async def generate_text(self, prompt: Prompt) -> str:
        """Return non-empty text, or raise ProviderUnavailableError."""


class BuiltInProvider:
    uses_model = False

    async def generate_text(self, prompt: Prompt) -> str:
        return prompt.library_text


class _Message(BaseModel):
    # Null or absent when a reasoning model spends every token on its reasoning.
    content: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


@dataclass
class ChatCompletionsProvider:
    """A client of the chat-completions protocol of llama.cpp, vLLM and Ollama."""

    base_url: str
    model_name: str
    api_key: SecretStr | None
    timeout_seconds: float
    uses_model: bool = True

    async def generate_text(self, prompt: Prompt) -> str:
        try:
            # The timeout of httpx restarts with each chunk, so it does not bound the request.
            async with asyncio.timeout(self.timeout_seconds):
                response = await self._send_request(prompt)
            choice = _Completion.model_validate_json(response.raise_for_status().content).choices[0]
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            # The error's text can quote the response, and so the student's message.
            logger.warning("The language model request failed with %s", type(error).__name__)
            raise ProviderUnavailableError from None
        text = (choice.message.content or "").strip()
        if not text or choice.finish_reason == "length":
            logger.warning("The language model's reply was empty or cut off at max_tokens")
            raise ProviderUnavailableError
        return text

    async def _send_request(self, prompt: Prompt) -> httpx.Response:
        body = {
            "model": self.model_name,
            "messages": [
                {"role": "system", "content": prompt.instructions},
                {"role": "user", "content": prompt.user_text},
            ],
            "max_tokens": MAX_OUTPUT_TOKENS,
            "temperature": TEMPERATURE,
            "stream": False,
        }
        headers = (
            {"Authorization": f"Bearer {self.api_key.get_secret_value()}"} if self.api_key else {}
        )
        async with httpx.AsyncClient(base_url=self.base_url, timeout=None) as client:
            return await client.post("chat/completions", json=body, headers=headers)


@cache
def _create_provider() -> TextProvider:
    settings = get_settings()
    if not (settings.language_model_url and settings.language_model_name):
        return BuiltInProvider()
    return ChatCompletionsProvider(
        settings.language_model_url,
        settings.language_model_name,
        settings.language_model_api_key,
        settings.language_model_timeout_seconds,
    )


async def get_text_provider() -> TextProvider:
    return _create_provider()


Provider = Annotated[TextProvider, Depends(get_text_provider)]

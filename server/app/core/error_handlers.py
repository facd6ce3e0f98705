"""Turns every failure into the `{code, message, fields}` body."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError, OperationalError
from starlette.exceptions import HTTPException

from app.core.errors import AppError, ErrorResponse
from app.core.logs import request_id
from app.core.request_log import REQUEST_ID_HEADER

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 50
INVALID_INPUT_MESSAGE = "Something there doesn't look right. Check it and try again."
SERVER_ERROR_MESSAGE = "Something went wrong on our side. Try again in a moment."
HTTP_ERRORS = {
    404: ("not_found", "We couldn't find that."),
    413: ("body_too_large", "That's too much to send at once. Try making it shorter."),
}
# Keyed by pydantic's error type; the placeholders come from the error's context.
VALIDATION_MESSAGES = {
    "missing": "Please fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "too_short": "Add at least {min_length}.",
    "too_long": "You can have up to {max_length}.",
    "greater_than_equal": "This needs to be {ge} or more.",
    "less_than_equal": "This needs to be {le} or less.",
    "enum": "Choose one of the options.",
    "literal_error": "Choose one of the options.",
    "date_from_datetime_parsing": "Enter a real date.",
    "date_parsing": "Enter a real date.",
    "extra_forbidden": "This can't be set here.",
    "value_error": "{error}",
}


def describe_validation_error(error: Mapping[str, Any]) -> str:
    """Word a pydantic error for a player. A validator's ValueError text is shown as it is."""
    context = error.get("ctx", {})
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return VALIDATION_MESSAGES["missing"]
    try:
        return VALIDATION_MESSAGES[error["type"]].format(**context)
    except KeyError:
        return "This doesn't look right."


def build_error_response(
    status_code: int,
    code: str,
    message: str,
    fields: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields or {})
    return JSONResponse(body.model_dump(), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        return build_error_response(
            error.status_code, error.code, error.message, error.fields, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields: dict[str, str] = {}
        message = INVALID_INPUT_MESSAGE
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
            # The first element of `loc` is "body", "query", "path" or "header".
            field = ".".join(str(part) for part in detail["loc"][1:])
            if field:
                fields.setdefault(field, describe_validation_error(detail))
            if detail["type"] == "value_error":
                message = describe_validation_error(detail)
        return build_error_response(422, "invalid_input", message, fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code, message = HTTP_ERRORS.get(error.status_code, ("bad_request", INVALID_INPUT_MESSAGE))
        return build_error_response(error.status_code, code, message, headers=error.headers)

    @app.exception_handler(DataError)
    async def handle_unstorable_value(request: Request, error: DataError) -> JSONResponse:
        # The app retries a 5xx indefinitely, which would block its write queue.
        logger.warning("A value does not fit its column: %s", error.statement)
        return build_error_response(422, "invalid_input", INVALID_INPUT_MESSAGE)

    @app.exception_handler(OperationalError)
    async def handle_database_failure(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed", exc_info=error)
        return build_error_response(503, "unavailable", SERVER_ERROR_MESSAGE)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # This handler runs outside RequestLogMiddleware, which adds the header to other responses.
        headers = {REQUEST_ID_HEADER: request_id.get() or ""}
        return build_error_response(500, "server_error", SERVER_ERROR_MESSAGE, headers=headers)

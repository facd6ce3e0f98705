"""Typed errors. `message` and the values of `fields` are shown to players as they are."""

from collections.abc import Mapping

from app.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str]


class AppError(Exception):
    """`fields` maps a camelCase request field to the message that belongs beside it."""

    status_code = 400

    def __init__(self, code: str, message: str, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(f"{code}: {message}")
        self.code = code
        self.message = message
        self.fields = dict(fields or {})
        self.headers: dict[str, str] = {}


class UnauthorizedError(AppError):
    status_code = 401


class ForbiddenError(AppError):
    status_code = 403


class NotFoundError(AppError):
    status_code = 404


class ConflictError(AppError):
    status_code = 409


class InvalidInputError(AppError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    def __init__(self, code: str, field: str, message: str) -> None:
        super().__init__(code, message, {field: message})


class RateLimitError(AppError):
    status_code = 429

    def __init__(self, code: str, message: str, retry_after_seconds: int) -> None:
        super().__init__(code, message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(AppError):
    status_code = 503

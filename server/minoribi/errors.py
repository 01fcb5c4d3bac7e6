"""Errors that services raise and the API reports as `{code, message, fieldErrors?}`."""

from collections.abc import Mapping, Sequence
from typing import ClassVar

from minoribi.schemas import FieldError


class ApiError(Exception):
    status_code: ClassVar[int] = 500

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field_errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = list(field_errors)
        self.headers = dict(headers or {})


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class UnprocessableError(ApiError):
    status_code = 422


class ValidationFailedError(UnprocessableError):
    def __init__(self, *field_errors: FieldError) -> None:
        message = "; ".join(f"{error.field}: {error.message}" for error in field_errors)
        super().__init__("validation_failed", message, field_errors=field_errors)


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, code: str, retry_after_seconds: int) -> None:
        super().__init__(
            code,
            f"Rate limit exceeded; retry after {retry_after_seconds} seconds",
            headers={"Retry-After": str(retry_after_seconds)},
        )
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(ApiError):
    status_code = 503

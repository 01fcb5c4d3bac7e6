"""Converts every exception to the API's error body."""

import logging
from collections.abc import Mapping, Sequence

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from minoribi.accounts.sessions import InvalidTokenError
from minoribi.errors import ApiError, ValidationFailedError
from minoribi.schemas import ErrorBody, FieldError

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20
DATABASE_RETRY_AFTER_SECONDS = 5
HTTP_ERROR_CODES = {
    404: "not_found",
    405: "method_not_allowed",
    413: "body_too_large",
}


def build_error_response(
    status_code: int,
    code: str,
    message: str,
    field_errors: Sequence[FieldError] = (),
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorBody(
        code=code, message=_escape_text(message), field_errors=list(field_errors) or None
    )
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def convert_validation_errors(errors: Sequence[Mapping[str, object]]) -> ValidationFailedError:
    """Keep each error's location and cause, but not its input, which may be a password."""
    return ValidationFailedError(
        *(
            FieldError(
                field=_escape_text(_format_location(error["loc"])),
                code=str(error["type"]),
                message=_escape_text(str(error["msg"])),
            )
            for error in errors[:MAX_FIELD_ERROR_COUNT]
        )
    )


def _format_location(location: object) -> str:
    assert isinstance(location, tuple | list)
    source, *path = location
    # For malformed JSON, the path is a character offset rather than a field name.
    return ".".join(map(str, path)) if path and isinstance(path[0], str) else str(source)


def _escape_text(text: str) -> str:
    """Escape NUL and lone surrogates, which a message may quote from the request."""
    return text.encode(errors="backslashreplace").decode().replace("\x00", "\\x00")


def _is_caused_by_deleted_account(error: Exception) -> bool:
    if isinstance(error, StaleDataError):
        return "'user_profile'" in str(error)
    cause = error.__cause__
    if not isinstance(cause, ForeignKeyViolation):
        return False
    return str(cause.diag.constraint_name).endswith("_user_id_fkey")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(
            error.status_code, error.code, error.message, error.field_errors, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return await handle_api_error(request, convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        return build_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(sqlalchemy_errors.IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_write_conflict(request: Request, error: Exception) -> JSONResponse:
        """Answer 401 if the account was deleted between the session check and the write."""
        if not _is_caused_by_deleted_account(error):
            raise error
        return await handle_api_error(request, InvalidTokenError())

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return build_error_response(
            503,
            "database_unavailable",
            "The database is unavailable",
            headers={"Retry-After": str(DATABASE_RETRY_AFTER_SECONDS)},
        )

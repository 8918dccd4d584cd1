"""Converts exceptions to the error model's responses."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.exc import TimeoutError as DatabaseTimeoutError
from starlette.exceptions import HTTPException

from earshot.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse, release_frames

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), status_code or STATUS_BY_CODE[error.code], error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        release_frames(error)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        release_frames(error)
        # The rejected values are omitted because one of them may be a provider key.
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        release_frames(error)
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(ApiError(code, error.detail, error.headers), error.status_code)

    # A missing migration or privilege raises `ProgrammingError`.
    @app.exception_handler(ProgrammingError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(DatabaseTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("A database operation failed: %s", error)
        return build_error_response(
            ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unreachable or not migrated.")
        )

    # Starlette re-raises the exception after this handler, so the ASGI server logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error."))

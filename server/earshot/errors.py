"""The error model: every failure is returned as `{ code, message }`."""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus

from earshot.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    NOT_FOUND = "notFound"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    INTERNAL_ERROR = "internalError"


STATUS_BY_CODE: Mapping[ErrorCode, HTTPStatus] = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers

"""The error model: every failure is returned as `{ code, message }`."""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus
from math import ceil
from traceback import clear_frames

from earshot.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    REQUEST_TOO_LARGE = "requestTooLarge"
    NOT_FOUND = "notFound"
    RATE_LIMITED = "rateLimited"
    BUDGET_EXHAUSTED = "budgetExhausted"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    INTERNAL_ERROR = "internalError"

    ADDRESS_NOT_ALLOWED = "addressNotAllowed"
    PUBLISHER_REFUSED = "publisherRefused"
    PUBLISHER_RATE_LIMITED = "publisherRateLimited"
    FETCH_FAILED = "fetchFailed"
    FETCH_TIMEOUT = "fetchTimeout"
    CONTENT_TOO_LARGE = "contentTooLarge"
    UNSUPPORTED_CONTENT = "unsupportedContent"
    NO_ARTICLE = "noArticle"

    SPEECH_NOT_CONFIGURED = "speechNotConfigured"
    SPEECH_UNAVAILABLE = "speechUnavailable"
    UNKNOWN_VOICE = "unknownVoice"

    TRANSLATION_NOT_CONFIGURED = "translationNotConfigured"
    TRANSLATION_UNAVAILABLE = "translationUnavailable"
    UNSUPPORTED_LANGUAGE = "unsupportedLanguage"

    KEY_REJECTED = "keyRejected"
    WORKSPACE_REQUIRED = "workspaceRequired"
    ACCOUNT_RESTRICTED = "accountRestricted"
    OUT_OF_CREDIT = "outOfCredit"
    PROVIDER_RATE_LIMITED = "providerRateLimited"
    PROVIDER_UNAVAILABLE = "providerUnavailable"
    UNKNOWN_MODEL = "unknownModel"
    INPUT_TOO_LONG = "inputTooLong"
    SUMMARY_FAILED = "summaryFailed"


STATUS_BY_CODE: Mapping[ErrorCode, HTTPStatus] = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.BUDGET_EXHAUSTED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.ADDRESS_NOT_ALLOWED: HTTPStatus.FORBIDDEN,
    ErrorCode.PUBLISHER_REFUSED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.PUBLISHER_RATE_LIMITED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.FETCH_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.FETCH_TIMEOUT: HTTPStatus.GATEWAY_TIMEOUT,
    ErrorCode.CONTENT_TOO_LARGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNSUPPORTED_CONTENT: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NO_ARTICLE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.SPEECH_NOT_CONFIGURED: HTTPStatus.NOT_IMPLEMENTED,
    ErrorCode.SPEECH_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.UNKNOWN_VOICE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TRANSLATION_NOT_CONFIGURED: HTTPStatus.NOT_IMPLEMENTED,
    ErrorCode.TRANSLATION_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.UNSUPPORTED_LANGUAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.KEY_REJECTED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.WORKSPACE_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.ACCOUNT_RESTRICTED: HTTPStatus.FORBIDDEN,
    ErrorCode.OUT_OF_CREDIT: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.PROVIDER_RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.PROVIDER_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.UNKNOWN_MODEL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INPUT_TOO_LONG: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.SUMMARY_FAILED: HTTPStatus.BAD_GATEWAY,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        # Unpickling an error from a worker process calls the constructor with these arguments.
        super().__init__(code, message)
        self.code = code
        self.message = message
        self.headers = headers


def build_retry_header(delay_seconds: float) -> dict[str, str]:
    return {"Retry-After": str(ceil(delay_seconds))}


def release_frames(error: BaseException | None) -> None:
    """Free the variables of the finished frames in the tracebacks of `error` and its contexts.

    An exception is often part of a reference cycle, which would keep a download or a request body
    alive until the next full garbage collection.
    """
    while error is not None:
        clear_frames(error.__traceback__)
        error = error.__context__

"""Maps a provider's error response to an error code.

The status alone is ambiguous: Gemini rejects a key with 400, OpenAI reports exhausted credit with
429 and Anthropic with 400.
"""

import re

from earshot.errors import ErrorCode

# The first rule whose statuses and body pattern both match applies; the empty pattern always does.
FAILURE_RULES = (
    ({401}, r"", ErrorCode.KEY_REJECTED),
    ({402}, r"", ErrorCode.OUT_OF_CREDIT),
    (
        {400, 403, 429},
        r"insufficient_quota|credit.balance|spend_limit|credits are depleted|key limit exceeded",
        ErrorCode.OUT_OF_CREDIT,
    ),
    ({413}, r"", ErrorCode.INPUT_TOO_LONG),
    ({429}, r"request too large", ErrorCode.INPUT_TOO_LONG),
    ({429}, r"capacity.exceeded", ErrorCode.PROVIDER_UNAVAILABLE),
    ({429}, r"", ErrorCode.PROVIDER_RATE_LIMITED),
    ({400}, r"api.key", ErrorCode.KEY_REJECTED),
    (
        {400, 422},
        r"context.(length|window)|too (long|large)|input token count|reduce the length",
        ErrorCode.INPUT_TOO_LONG,
    ),
    ({404}, r"model", ErrorCode.UNKNOWN_MODEL),
    (
        {400, 403},
        r"model.(not.(found|exist)|decommissioned)|(invalid|not a valid).model",
        ErrorCode.UNKNOWN_MODEL,
    ),
    ({403}, r"moderation|flagged", ErrorCode.SUMMARY_FAILED),
    ({403}, r"permission|api.key", ErrorCode.KEY_REJECTED),
    ({400, 422}, r"", ErrorCode.SUMMARY_FAILED),
)


def classify_failure(status_code: int, body: str) -> ErrorCode:
    for status_codes, pattern, error_code in FAILURE_RULES:
        if status_code in status_codes and re.search(pattern, body, re.IGNORECASE):
            return error_code
    return ErrorCode.PROVIDER_UNAVAILABLE

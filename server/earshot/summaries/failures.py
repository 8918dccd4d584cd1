"""Maps a provider's error response to an error code.

The status alone is ambiguous: Gemini rejects a key with 400, OpenAI reports exhausted credit with
429 and Anthropic with 400.
"""

import re

from earshot.errors import ErrorCode

# The first rule whose statuses and body pattern both match applies; the empty pattern always does.
FAILURE_RULES = (
    ({401}, r"", ErrorCode.KEY_REJECTED),
    # OpenRouter reserves credit for each running request.
    ({402}, r"in_flight_budget_exhausted", ErrorCode.PROVIDER_RATE_LIMITED),
    ({402}, r"", ErrorCode.OUT_OF_CREDIT),
    (
        {400, 403, 429},
        r"insufficient_quota|credit.balance|spend.limit|spending cap|API usage limits"
        r"|credits are depleted|key limit exceeded|blocked_api_access",
        ErrorCode.OUT_OF_CREDIT,
    ),
    ({400}, r"anthropic-workspace-id", ErrorCode.WORKSPACE_REQUIRED),
    (
        {400, 403},
        r"failed_precondition|unsupported_country|organization_restricted",
        ErrorCode.ACCOUNT_RESTRICTED,
    ),
    ({413}, r"", ErrorCode.INPUT_TOO_LONG),
    ({429}, r"request too large", ErrorCode.INPUT_TOO_LONG),
    ({429}, r"capacity.exceeded", ErrorCode.PROVIDER_UNAVAILABLE),
    # Gemini's quota for a model that the account's tier does not include.
    ({429}, r"limit: 0\b", ErrorCode.UNKNOWN_MODEL),
    ({429}, r"", ErrorCode.PROVIDER_RATE_LIMITED),
    ({400}, r"api.key", ErrorCode.KEY_REJECTED),
    (
        {400, 422},
        r"context.(length|window)|too.(long|large)|input token count|reduce the length",
        ErrorCode.INPUT_TOO_LONG,
    ),
    ({404}, r"model|no endpoints", ErrorCode.UNKNOWN_MODEL),
    (
        {400, 403},
        r"model.(not.(found|exist)|decommissioned|permission_blocked|terms_required|only supports)"
        r"|(invalid|not a valid|unknown).model|tier_not_allowed",
        ErrorCode.UNKNOWN_MODEL,
    ),
    ({403}, r"moderation|flagged|guardrail", ErrorCode.SUMMARY_FAILED),
    ({403}, r"permission|api.key", ErrorCode.KEY_REJECTED),
    ({400, 422}, r"", ErrorCode.SUMMARY_FAILED),
)
# Providers add reasons, and Gemini appends details to its own, so any other one is a failure.
COMPLETE_STOP_REASONS = {None, "stop", "end_turn"}
OUTAGE_STOP_REASONS = {"error", "insufficient_system_resource"}


def classify_failure(status_code: int, body: str) -> ErrorCode:
    for status_codes, pattern, error_code in FAILURE_RULES:
        if status_code in status_codes and re.search(pattern, body, re.IGNORECASE):
            return error_code
    return ErrorCode.PROVIDER_UNAVAILABLE


def classify_stop_reason(stop_reason: str | None) -> ErrorCode | None:
    """Return None if the model finished its text."""
    if stop_reason in COMPLETE_STOP_REASONS:
        return None
    is_outage = stop_reason in OUTAGE_STOP_REASONS
    return ErrorCode.PROVIDER_UNAVAILABLE if is_outage else ErrorCode.SUMMARY_FAILED

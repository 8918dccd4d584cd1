import logging

import httpx
import pytest

from earshot.summaries.failures import classify_failure
from tests.responses import get_error
from tests.summaries.requests import KEY, build_completion, request_summary

BLOCKED_REPLY = {"choices": [{"finish_reason": "content_filter: PROHIBITED_CONTENT"}]}


@pytest.mark.parametrize(
    ("status_code", "body", "expected_code"),
    [
        (401, '{"detail": "Unauthorized"}', "keyRejected"),
        (400, '{"error": {"details": [{"reason": "API_KEY_INVALID"}]}}', "keyRejected"),
        (400, '[{"error": {"message": "Please pass a valid API key"}}]', "keyRejected"),
        (403, '{"error": {"type": "permission_error"}}', "keyRejected"),
        (402, '{"error": {"type": "billing_error"}}', "outOfCredit"),
        (429, '{"error": {"type": "insufficient_quota"}}', "outOfCredit"),
        (429, '{"error": {"code": "enforced_spend_limit_reached"}}', "outOfCredit"),
        (400, '{"error": {"message": "Your credit balance is too low"}}', "outOfCredit"),
        (429, '{"error": {"status": "RESOURCE_EXHAUSTED"}}', "providerRateLimited"),
        (429, '{"message": "Service tier capacity exceeded"}', "providerUnavailable"),
        (529, '{"error": {"type": "overloaded_error"}}', "providerUnavailable"),
        (502, "<html>Bad Gateway</html>", "providerUnavailable"),
        (400, '{"error": {"code": "context_length_exceeded"}}', "inputTooLong"),
        (404, '{"error": {"code": "model_not_found"}}', "unknownModel"),
        (403, '{"error": {"message": "Your input was flagged"}}', "summaryFailed"),
        # Anthropic
        (400, "anthropic-workspace-id is required with this API key", "workspaceRequired"),
        (400, "You have reached your specified API usage limits.", "outOfCredit"),
        (400, "You have reached your specified workspace API usage limits.", "outOfCredit"),
        # Gemini
        (400, '{"error": {"status": "FAILED_PRECONDITION"}}', "accountRestricted"),
        (429, "Quota exceeded for metric: requests, limit: 0, model: pro", "unknownModel"),
        (429, "Quota exceeded for metric: requests, limit: 20", "providerRateLimited"),
        (400, "This model only supports Interactions API.", "unknownModel"),
        # Mistral
        (403, '{"type": "tier_not_allowed", "code": "1910"}', "unknownModel"),
        (400, '{"param": "model", "code": "unknown_model"}', "unknownModel"),
        # OpenRouter
        (402, '{"metadata": {"reason": "in_flight_budget_exhausted"}}', "providerRateLimited"),
        (404, "No endpoints found matching your data policy", "unknownModel"),
        (400, '{"metadata": {"error_type": "string_too_long"}}', "inputTooLong"),
        (408, "Your request timed out", "providerUnavailable"),
        # Groq
        (400, '{"error": {"code": "blocked_api_access"}}', "outOfCredit"),
        (400, '{"error": {"code": "organization_restricted"}}', "accountRestricted"),
        (403, '{"error": {"code": "model_permission_blocked_org"}}', "unknownModel"),
        (498, '{"error": {"code": "capacity_exceeded"}}', "providerUnavailable"),
        # DeepSeek
        (400, '{"error": {"message": "Content Exists Risk"}}', "summaryFailed"),
    ],
)
def test_classifies_a_failure_by_status_and_body(status_code, body, expected_code):
    assert classify_failure(status_code, body) == expected_code


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [
        (httpx.Response(400, text="API key not valid"), (401, "keyRejected")),
        (httpx.Response(429), (429, "providerRateLimited")),
        (httpx.Response(413), (422, "inputTooLong")),
        (httpx.Response(200, json={"error": {"code": 402}}), (402, "outOfCredit")),
        (httpx.Response(200, json={"choices": [{"error": {"code": 402}}]}), (402, "outOfCredit")),
        (httpx.Response(200, json=BLOCKED_REPLY), (502, "summaryFailed")),
        (build_completion("The", "insufficient_system_resource"), (502, "providerUnavailable")),
        (httpx.Response(200, json={"choices": []}), (502, "providerUnavailable")),
        (httpx.Response(200, text="not JSON"), (502, "providerUnavailable")),
        (httpx.RemoteProtocolError, (502, "providerUnavailable")),
    ],
)
async def test_reports_a_provider_failure(client, respx_mock, outcome, expected_error):
    respx_mock.post().mock(side_effect=[outcome])

    assert get_error(await request_summary(client)) == expected_error


async def test_forwards_the_retry_delay(client, respx_mock):
    respx_mock.post().respond(429, headers={"Retry-After": "20"})

    assert (await request_summary(client)).headers["Retry-After"] == "20"


@pytest.mark.usefixtures("respx_mock")
@pytest.mark.parametrize("key", ["", "two words", "clé".encode(), "k" * 513])
async def test_rejects_a_malformed_key(client, key):
    assert get_error(await request_summary(client, key=key)) == (401, "keyRejected")


@pytest.mark.parametrize(
    "outcome",
    [
        build_completion(),
        httpx.Response(401, text=f"Incorrect API key provided: {KEY}"),
        httpx.Response(200, json={"unexpected": KEY}),
        httpx.LocalProtocolError(f"Illegal header value {KEY}"),
    ],
)
async def test_keeps_the_key_out_of_responses_logs_and_tables(
    client, respx_mock, caplog, dump_database, outcome
):
    caplog.set_level(logging.DEBUG)
    respx_mock.post().mock(side_effect=[outcome])

    response = await request_summary(client)

    assert KEY not in f"{response.headers} {response.text} {caplog.text} {dump_database()}"

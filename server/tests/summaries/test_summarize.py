import json

import httpx
import pytest

from earshot.summaries.input_limits import ARTICLE_SEPARATOR
from earshot.summaries.spoken_text import SYSTEM_PROMPT
from tests.responses import get_error
from tests.summaries.requests import KEY, build_completion, request_summary

USER_MESSAGE = {"role": "user", "content": "The ferry returns."}


@pytest.mark.parametrize(
    ("provider", "path"),
    [
        ("openai", "/chat/completions"),
        ("gemini", "/openai/chat/completions"),
        ("mistral", "/chat/completions"),
        ("openrouter", "/chat/completions"),
        ("groq", "/chat/completions"),
        ("deepseek", "/chat/completions"),
    ],
)
async def test_summarizes_through_chat_completions(client, respx_mock, provider, path):
    respx_mock.post(
        f"http://{provider}.test{path}",
        headers={"Authorization": f"Bearer {KEY}"},
        json={
            "model": "small",
            "messages": [{"role": "system", "content": SYSTEM_PROMPT}, USER_MESSAGE],
        },
    ).mock(build_completion())

    response = await request_summary(client, provider=provider)

    assert response.json() == {"text": "A summary."}


async def test_summarizes_through_anthropic_messages(client, respx_mock):
    blocks = [{"type": "thinking", "thinking": "Notes."}, {"type": "text", "text": "A summary."}]
    respx_mock.post(
        "http://anthropic.test/messages",
        headers={"x-api-key": KEY, "anthropic-version": "2026-10-21"},
        json={
            "model": "small",
            "system": SYSTEM_PROMPT,
            "messages": [USER_MESSAGE],
            "max_tokens": 8192,
        },
    ).respond(json={"content": blocks, "stop_reason": "end_turn"})

    response = await request_summary(client, provider="anthropic")

    assert response.json() == {"text": "A summary."}


@pytest.mark.parametrize(
    "content",
    ["## A **summary**.", [{"type": "text", "text": "A "}, {"type": "text", "text": "summary."}]],
)
async def test_returns_plain_text(client, respx_mock, content):
    respx_mock.post().mock(build_completion(content))

    assert (await request_summary(client)).json() == {"text": "A summary."}


def read_sent_text(route):
    return json.loads(route.calls.last.request.content)["messages"][1]["content"]


@pytest.mark.parametrize("character", ["a", "渡"])
async def test_fits_100_long_articles_to_the_model(client, respx_mock, character):
    respx_mock.get().respond(json={"data": [{"id": "small", "context_window": 32_768}]})
    route = respx_mock.post().mock(build_completion())
    text = ARTICLE_SEPARATOR.join(["Source: Harbor Post\n" + character * 40_000] * 100)

    await request_summary(client, provider="groq", text=text)

    sent_articles = read_sent_text(route).split(ARTICLE_SEPARATOR)
    assert [len(article) for article in sent_articles] == [730] * 100


async def test_assumes_the_default_window_if_the_key_may_not_list_models(client, respx_mock):
    respx_mock.get().respond(403, text="Missing scopes: api.model.read")
    route = respx_mock.post().mock(build_completion())

    await request_summary(client, text="a" * 500_000)

    assert len(read_sent_text(route)) == 359_424


async def test_accepts_text_that_was_cut_inside_a_surrogate_pair(client, respx_mock):
    route = respx_mock.post().mock(build_completion())
    body = json.dumps({"provider": "openai", "model": "small", "text": "Ferry\ud83d"})
    headers = {"X-Provider-Key": KEY, "Content-Type": "application/json"}

    await client.post("/summarize", content=body, headers=headers)

    assert read_sent_text(route) == "Ferry"


async def test_shortens_every_article_until_the_provider_accepts_the_input(client, respx_mock):
    def echo_short_input(request):
        text = json.loads(request.content)["messages"][1]["content"]
        return httpx.Response(413) if len(text) > 5000 else build_completion(text)

    respx_mock.get().respond(json={"data": []})
    respx_mock.post().mock(side_effect=echo_short_input)
    text = ARTICLE_SEPARATOR.join(["Source: Harbor Post\n" + "word " * 2000] * 4)

    response = await request_summary(client, provider="groq", text=text)

    assert response.json()["text"].count("Source: Harbor Post") == 4


@pytest.mark.parametrize(
    ("content", "finish_reason"),
    [
        (None, "stop"),
        (" ", "stop"),
        ("The fer", "length"),
        ("No.", "content_filter"),
        ("The fer", "content_filter: RECITATION"),
    ],
)
async def test_fails_on_an_empty_or_incomplete_summary(client, respx_mock, content, finish_reason):
    respx_mock.post().mock(build_completion(content, finish_reason))

    assert get_error(await request_summary(client)) == (502, "summaryFailed")


async def test_passes_no_cookie_from_one_request_to_the_next(client, respx_mock):
    route = respx_mock.post().respond(headers={"Set-Cookie": "session=1"})
    await request_summary(client)

    await request_summary(client)

    assert "Cookie" not in route.calls.last.request.headers


@pytest.mark.usefixtures("respx_mock")
@pytest.mark.parametrize("change", [{"provider": "unknown"}, {"model": ""}, {"text": " "}])
async def test_rejects_an_invalid_field(client, change):
    assert get_error(await request_summary(client, **change)) == (422, "invalidRequest")

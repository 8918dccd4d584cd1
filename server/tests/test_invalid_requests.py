import json

import pytest

from earshot.request_bodies import MAX_BODY_BYTES, MAX_DOCUMENT_BODY_BYTES
from tests.responses import get_error


async def test_returns_the_error_model_for_an_unknown_route(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "notFound", "message": "Not Found"}


async def test_returns_the_error_model_for_an_unsupported_method(client):
    assert get_error(await client.get("/extract")) == (405, "invalidRequest")


@pytest.mark.parametrize(
    ("route", "max_bytes"), [("/translate", MAX_BODY_BYTES), ("/extract", MAX_DOCUMENT_BODY_BYTES)]
)
async def test_refuses_a_body_over_the_size_limit(client, route, max_bytes):
    response = await client.post(route, json={"html": "a" * max_bytes})

    assert get_error(response) == (413, "requestTooLarge")


async def test_refuses_an_endless_body(client):
    async def generate_chunks():
        while True:
            yield bytes(100_000)

    response = await client.post("/extract", content=generate_chunks())

    assert get_error(response) == (413, "requestTooLarge")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b'{"url": "\\ud800"}', b"[" * 100_000],
    ids=["truncated", "binary", "lone surrogate", "deeply nested"],
)
async def test_rejects_malformed_json(client, body):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/extract", content=body, headers=headers)

    assert response.json()["code"] == "invalidRequest"


@pytest.mark.parametrize("value", [[], "a", '\\"'])
async def test_rejects_a_body_with_very_many_values(client, value):
    body = {"html": "Ferry", "target": "de", "unknown": [value] * 100_000}

    assert get_error(await client.post("/translate", json=body)) == (422, "invalidRequest")


async def test_accepts_a_string_that_holds_very_many_values(client):
    body = {"html": json.dumps([["a"]] * 10_000) + "\\", "target": "de"}

    response = await client.post("/translate", json=body)

    assert get_error(response) == (501, "translationNotConfigured")

import asyncio

import pytest
from starlette.responses import Response

from earshot.buffering import (
    CHUNK_BYTES,
    MAX_BUFFERED_BYTES_PER_CLIENT,
    MAX_SMALL_BODY_BYTES,
    BufferingMiddleware,
)
from earshot.clients import ClientKeyMiddleware
from tests.responses import get_error

SMALL_BODY = bytes(MAX_SMALL_BODY_BYTES)
LARGE_BODY = bytes(range(256)) * (MAX_BUFFERED_BYTES_PER_CLIENT // 256) + b"end"


@pytest.fixture
def app():
    async def send_body(scope, receive, send):
        await Response(LARGE_BODY if scope["path"] == "/large" else SMALL_BODY)(
            scope, receive, send
        )

    return ClientKeyMiddleware(BufferingMiddleware(send_body))


@pytest.fixture
async def leave_response_unread(app):
    """Request the large body and read one chunk. Return the chunk and the request's task."""
    tasks = []

    async def leave_response_unread(client_host="127.0.0.1", path="/large"):
        first_chunk = asyncio.Future()

        async def receive():
            return {"type": "http.request"}

        async def send(message):
            if message["type"] == "http.response.body":
                first_chunk.set_result(message["body"])
                await asyncio.Future()

        scope = {"type": "http", "path": path, "headers": [], "client": (client_host, 1024)}
        tasks.append(asyncio.create_task(app(scope, receive, send)))
        return await first_chunk, tasks[-1]

    yield leave_response_unread
    for task in tasks:
        task.cancel()


async def test_sends_a_large_body_whole(client):
    assert (await client.get("/large")).content == LARGE_BODY


async def test_gives_the_socket_one_chunk_at_a_time(leave_response_unread):
    chunk, _task = await leave_response_unread()

    assert len(chunk) == CHUNK_BYTES


async def test_refuses_a_large_response_while_one_is_unread(client, leave_response_unread):
    await leave_response_unread()

    assert get_error(await client.get("/large")) == (429, "rateLimited")


async def test_sends_a_small_response_while_a_large_one_is_unread(client, leave_response_unread):
    await leave_response_unread()

    assert (await client.get("/small")).status_code == 200


async def test_serves_another_client_meanwhile(other_client, leave_response_unread):
    await leave_response_unread()

    assert (await other_client.get("/large")).status_code == 200


async def test_limits_the_unread_responses_of_all_clients(client, leave_response_unread):
    for index in range(4):
        await leave_response_unread(client_host=f"203.0.113.{index}")

    assert get_error(await client.get("/large")) == (429, "rateLimited")


async def test_sends_a_small_response_whatever_others_leave_unread(client, leave_response_unread):
    for index in range(100):
        await leave_response_unread(client_host=f"203.0.113.{index}", path="/small")

    assert (await client.get("/small")).status_code == 200


async def test_abandons_an_unread_response(client, leave_response_unread, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("earshot.buffering.RESPONSE_TIMEOUT_SECONDS", 0.01)
        _chunk, task = await leave_response_unread()
        await task

    assert (await client.get("/large")).status_code == 200


async def test_abandons_a_stalled_upload(client, monkeypatch):
    monkeypatch.setattr("earshot.request_bodies.TIMEOUT_SECONDS", 0.01)

    async def generate_chunks():
        yield b"{"
        await asyncio.Future()

    response = await client.post("/small", content=generate_chunks())

    assert get_error(response) == (422, "invalidRequest")

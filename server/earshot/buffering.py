"""Bounds the memory and the time that request and response bodies take in transit."""

from collections import Counter
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from math import inf

from anyio import move_on_after
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from earshot.clients import current_client_key
from earshot.error_handlers import build_error_response
from earshot.errors import ApiError, ErrorCode, build_retry_header
from earshot.request_bodies import check_json_structure, get_max_body_bytes, read_body

MAX_BUFFERED_BYTES = 64 * 1024**2
MAX_BUFFERED_BYTES_PER_CLIENT = 16 * 1024**2
MAX_SMALL_BODY_BYTES = 1024**2
CHUNK_BYTES = 64 * 1024
RESPONSE_TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 5


class ByteBudget:
    """Admits a body of any size while the bytes already held are below the limits."""

    def __init__(self, max_total_bytes: float) -> None:
        self._max_total_bytes = max_total_bytes
        self._bytes_by_client = Counter[str]()

    @contextmanager
    def reserve_bytes(self, byte_count: int) -> Iterator[None]:
        client_key = current_client_key.get()
        if (
            self._bytes_by_client[client_key] >= MAX_BUFFERED_BYTES_PER_CLIENT
            or self._bytes_by_client.total() >= self._max_total_bytes
        ):
            message = "Too many request and response bodies are in transit."
            raise ApiError(ErrorCode.RATE_LIMITED, message, build_retry_header(RETRY_DELAY_SECONDS))
        self._bytes_by_client[client_key] += byte_count
        try:
            yield
        finally:
            self._bytes_by_client[client_key] -= byte_count
            if not self._bytes_by_client[client_key]:
                del self._bytes_by_client[client_key]


class BufferingMiddleware:
    """Reads each request whole, and sends each response only as fast as the client reads it.

    uvicorn accepts a body message of any size at once, and keeps it until the client has read it.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        # Small bodies have only the limit per client, so that no client's stalled transfers can
        # block another's ordinary requests.
        self._small_body_budget = ByteBudget(max_total_bytes=inf)
        self._large_body_budget = ByteBudget(MAX_BUFFERED_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        try:
            with suppress(ClientDisconnect):
                start_message, body = await self._handle_request(Request(scope, receive))
                with self._reserve_bytes(len(body)), move_on_after(RESPONSE_TIMEOUT_SECONDS):
                    await send(start_message)
                    await send_in_chunks(send, body)
        except ApiError as error:
            await build_error_response(error)(scope, receive, send)

    async def _handle_request(self, request: Request) -> tuple[Message, bytes]:
        """Return the start message and the body of the application's response."""
        byte_count = get_max_body_bytes(request)
        messages: list[Message] = []

        async def receive_body() -> Message:
            return {"type": "http.request", "body": body}

        async def collect_message(message: Message) -> None:
            messages.append(message)

        with self._reserve_bytes(byte_count):
            body = await read_body(request, byte_count)
            check_json_structure(body)
            await self._app(request.scope, receive_body, collect_message)
        return messages[0], b"".join(message["body"] for message in messages[1:])

    def _reserve_bytes(self, byte_count: int) -> AbstractContextManager[None]:
        is_small = byte_count <= MAX_SMALL_BODY_BYTES
        budget = self._small_body_budget if is_small else self._large_body_budget
        return budget.reserve_bytes(byte_count)


async def send_in_chunks(send: Send, body: bytes) -> None:
    for offset in range(0, len(body), CHUNK_BYTES):
        chunk = body[offset : offset + CHUNK_BYTES]
        await send({"type": "http.response.body", "body": chunk, "more_body": True})
    await send({"type": "http.response.body"})

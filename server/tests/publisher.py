"""A loopback HTTP server that can also misbehave in ways that a web framework would prevent."""

import asyncio
import re
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager, closing, suppress

Headers = Mapping[str, str] | None
Handler = Callable[[asyncio.StreamWriter, bytes], Awaitable[None]]

# Python 3.11 logs a traceback for each handler that is cancelled at exit.
DISCONNECTION_ERRORS = (ConnectionError, asyncio.IncompleteReadError, asyncio.CancelledError)
PARAGRAPH = "The harbor ferry returns on Monday, after a winter of repairs to its hull and engine."


def build_page(title: str = "Ferry returns", extra_html: str = "") -> str:
    paragraphs = "".join(f"<p>{PARAGRAPH} Crossing {index} is full.</p>" for index in range(3))
    return (
        f'<html lang="en"><head><title>{title}</title></head><body><article><h1>{title}</h1>'
        f"{paragraphs}{extra_html}<p>{PARAGRAPH}</p></article></body></html>"
    )


def format_head(status: int, headers: Headers) -> bytes:
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in (headers or {}).items())
    return f"HTTP/1.1 {status} Status\r\nConnection: close\r\n{header_lines}\r\n".encode()


class Publisher:
    def __init__(self, address: str) -> None:
        self.address = address
        self.port = 0
        self.request_heads: list[str] = []
        self._handler_by_path: dict[str, Handler] = {}

    @property
    def host(self) -> str:
        return f"{self.address}:{self.port}"

    def add_response(
        self, path: str, body: bytes = b"", *, status: int = 200, headers: Headers = None
    ) -> str:
        """Serve `body` at `path` and return its URL."""

        async def write_response(writer: asyncio.StreamWriter, _request_body: bytes) -> None:
            writer.write(format_head(status, headers) + body)
            await writer.drain()

        return self.add_handler(path, write_response)

    def add_page(self, path: str, html: str) -> str:
        headers = {"Content-Type": "text/html; charset=utf-8"}
        return self.add_response(path, html.encode(), headers=headers)

    def add_redirect(self, path: str, location: str) -> str:
        return self.add_response(path, status=302, headers={"Location": location})

    def add_endless_response(
        self,
        path: str,
        chunk: bytes,
        *,
        interval_seconds: float = 0,
        status: int = 200,
        headers: Headers = None,
    ) -> str:
        async def write_response(writer: asyncio.StreamWriter, _request_body: bytes) -> None:
            writer.write(format_head(status, headers))
            while True:
                writer.write(chunk)
                await writer.drain()
                await asyncio.sleep(interval_seconds)

        return self.add_handler(path, write_response)

    def add_handler(self, path: str, handler: Handler) -> str:
        self._handler_by_path[path] = handler
        return f"http://{self.host}{path}"

    async def handle_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer), suppress(*DISCONNECTION_ERRORS):
            head = (await reader.readuntil(b"\r\n\r\n")).decode()
            self.request_heads.append(head)
            content_length = re.search(r"Content-Length: (\d+)", head)
            body = await reader.readexactly(int(content_length[1]) if content_length else 0)
            await self._handler_by_path[head.split()[1]](writer, body)


@asynccontextmanager
async def serve_publisher(loopback_address: str = "127.0.0.1") -> AsyncIterator[Publisher]:
    publisher = Publisher(loopback_address)
    server = await asyncio.start_server(publisher.handle_connection, loopback_address, 0)
    with closing(server):
        publisher.port = server.sockets[0].getsockname()[1]
        yield publisher

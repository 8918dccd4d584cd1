"""A loopback proxy through which PostgreSQL can appear frozen, without affecting other users."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing, suppress

from sqlalchemy import make_url

from tests.databases import connect_to_cluster
from tests.publisher import DISCONNECTION_ERRORS


class DatabaseProxy:
    def __init__(self) -> None:
        self.port = 0
        # While this is clear, connections stay open and receive nothing.
        self.is_forwarding = asyncio.Event()
        self.is_forwarding.set()
        with connect_to_cluster() as connection:
            self._cluster_host, self._cluster_port = connection.info.host, connection.info.port

    def rewrite_url(self, database_url: str) -> str:
        url = make_url(database_url).difference_update_query(["host", "port"])
        return url.set(host="127.0.0.1", port=self.port).render_as_string(hide_password=False)

    async def handle_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with suppress(*DISCONNECTION_ERRORS):
            cluster_reader, cluster_writer = await (
                asyncio.open_unix_connection(f"{self._cluster_host}/.s.PGSQL.{self._cluster_port}")
                if self._cluster_host.startswith("/")
                else asyncio.open_connection(self._cluster_host, self._cluster_port)
            )
            await asyncio.gather(
                self._forward_bytes(reader, cluster_writer),
                self._forward_bytes(cluster_reader, writer),
            )

    async def _forward_bytes(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer):
            while chunk := await reader.read(65536):
                await self.is_forwarding.wait()
                writer.write(chunk)
                await writer.drain()


@asynccontextmanager
async def serve_database_proxy() -> AsyncIterator[DatabaseProxy]:
    proxy = DatabaseProxy()
    with closing(await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0)) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        yield proxy

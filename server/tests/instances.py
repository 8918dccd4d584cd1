from contextlib import asynccontextmanager

import httpx

from earshot.application import create_app


@asynccontextmanager
async def start_app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


def connect_client(app, client_host="127.0.0.1"):
    transport = httpx.ASGITransport(app=app, client=(client_host, 1024))
    return httpx.AsyncClient(transport=transport, base_url="http://earshot.test")

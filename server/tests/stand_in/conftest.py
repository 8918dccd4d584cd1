import httpx
import pytest
from stand_in.main import app


@pytest.fixture
def client_address():
    return "127.0.0.1"


@pytest.fixture
async def stand_in(client_address):
    transport = httpx.ASGITransport(app, client=(client_address, 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://stand-in.test") as client:
        yield client
        await client.delete("/faults")

import pytest

from earshot.settings import Settings
from tests.database_proxy import serve_database_proxy
from tests.responses import get_error

pytestmark = pytest.mark.parametrize("route", ["/health", "/providers", "/catalog/categories"])


@pytest.fixture
async def proxy():
    async with serve_database_proxy() as proxy:
        yield proxy


@pytest.fixture
def settings(proxy, database_url):
    return Settings(database_url=proxy.rewrite_url(database_url))


@pytest.fixture
async def frozen_response(client, proxy, route, monkeypatch):
    await client.get(route)
    proxy.is_forwarding.clear()
    with monkeypatch.context() as patch:
        patch.setattr("earshot.database.TIMEOUT_SECONDS", 0.1)
        patch.setattr("earshot.health.router.TIMEOUT_SECONDS", 0.1)
        response = await client.get(route)
    proxy.is_forwarding.set()
    return response


async def test_reports_a_frozen_database(frozen_response):
    assert get_error(frozen_response) == (503, "databaseUnavailable")


@pytest.mark.usefixtures("frozen_response")
async def test_recovers_when_the_database_answers_again(client, route):
    assert (await client.get(route)).status_code == 200

import asyncio

import pytest

from earshot.clients import get_client_key
from tests.instances import connect_client, start_app
from tests.responses import get_error

RATE_LIMIT = 3


@pytest.fixture
def setting_overrides():
    return {"rate_limit_per_minute": RATE_LIMIT}


@pytest.fixture
async def limited_client(client):
    for _ in range(RATE_LIMIT):
        await client.get("/providers")
    return client


async def test_refuses_a_request_over_the_rate_limit(limited_client):
    assert get_error(await limited_client.get("/providers")) == (429, "rateLimited")


async def test_sets_retry_after_to_the_rest_of_the_window(limited_client):
    response = await limited_client.get("/providers")

    assert 1 <= int(response.headers["Retry-After"]) <= 60


async def test_accepts_requests_in_the_next_window(limited_client, execute_sql):
    execute_sql("UPDATE rate_limit_counters SET expires_at = now()")

    assert (await limited_client.get("/providers")).status_code == 200


async def test_counts_each_route_separately(limited_client):
    assert (await limited_client.get("/catalog/categories")).status_code == 200


@pytest.mark.usefixtures("limited_client")
async def test_counts_each_client_separately(other_client):
    assert (await other_client.get("/providers")).status_code == 200


async def test_stores_no_client_address(other_client, dump_database):
    await other_client.get("/providers")

    assert "203.0.113.7" not in dump_database()


async def test_instances_share_the_rate_limit(client, settings):
    async with start_app(settings) as other_app, connect_client(other_app) as other_client:
        requests = [sender.get("/providers") for sender in [client, other_client] * 5]
        responses = await asyncio.gather(*requests)

    assert sum(response.is_success for response in responses) == RATE_LIMIT


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
        ("", ""),
    ],
)
def test_identifies_a_client_by_its_network(host, expected_key):
    assert get_client_key(host) == expected_key

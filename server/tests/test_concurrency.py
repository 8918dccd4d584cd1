import asyncio

import pytest

from earshot.concurrency import ConcurrencyLimiter
from tests.clients import use_client_key


@pytest.fixture
def limiter():
    return ConcurrencyLimiter(max_count=3, max_count_per_host=1)


async def has_free_slot(limiter, url, client_key="other"):
    try:
        with use_client_key(client_key):
            async with asyncio.timeout(0), limiter.acquire_slot(url):
                return True
    except TimeoutError:
        return False


@pytest.mark.parametrize(
    "url", ["https://slow.test/second", "https://slow.test:8443/", "http://ada@SLOW.test./"]
)
async def test_blocks_a_host_at_its_limit(limiter, url):
    async with limiter.acquire_slot("https://slow.test/first"):
        assert not await has_free_slot(limiter, url)


@pytest.mark.parametrize("client_key", ["", "other"])
async def test_admits_another_host_while_one_is_at_its_limit(limiter, client_key):
    async with limiter.acquire_slot("https://slow.test/"):
        assert await has_free_slot(limiter, "https://fast.test/", client_key)


async def test_blocks_a_client_at_its_share(limiter):
    async with limiter.acquire_slot("https://a.test/"), limiter.acquire_slot("https://b.test/"):
        assert not await has_free_slot(limiter, "https://c.test/", client_key="")


async def test_admits_another_client_while_one_is_at_its_share(limiter):
    async with limiter.acquire_slot("https://a.test/"), limiter.acquire_slot("https://b.test/"):
        assert await has_free_slot(limiter, "https://c.test/")


async def test_blocks_every_host_and_client_at_the_total_limit():
    limiter = ConcurrencyLimiter(max_count=1)

    async with limiter.acquire_slot("https://a.test/"):
        assert not await has_free_slot(limiter, "https://b.test/")

import asyncio

import pytest

from earshot.fetching.concurrency import ConcurrencyLimiter


@pytest.fixture
def limiter():
    return ConcurrencyLimiter(max_count=2, max_count_per_host=1)


async def has_free_slot(limiter, url):
    try:
        async with asyncio.timeout(0), limiter.acquire_slot(url):
            return True
    except TimeoutError:
        return False


async def test_blocks_a_host_at_its_limit(limiter):
    async with limiter.acquire_slot("https://slow.test/first"):
        assert not await has_free_slot(limiter, "https://slow.test/second")


async def test_admits_another_host_while_one_is_at_its_limit(limiter):
    async with limiter.acquire_slot("https://slow.test/"):
        assert await has_free_slot(limiter, "https://fast.test/")


async def test_blocks_every_host_at_the_total_limit(limiter):
    async with limiter.acquire_slot("https://a.test/"), limiter.acquire_slot("https://b.test/"):
        assert not await has_free_slot(limiter, "https://c.test/")

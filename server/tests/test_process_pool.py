import asyncio
import os
import sys

import pytest

from earshot.errors import ApiError
from earshot.process_limits import MAX_MEMORY_BYTES
from earshot.process_pool import ProcessPool
from tests.clients import use_client_key

linux_only = pytest.mark.skipif(sys.platform != "linux", reason="The limits apply only on Linux.")


async def test_runs_the_function_in_another_process():
    assert await ProcessPool(1).run_function(os.getpid) != os.getpid()


async def test_replaces_a_process_that_exited():
    pool = ProcessPool(1)
    with pytest.raises(ApiError):
        await pool.run_function(os._exit, 1)

    assert await pool.run_function(abs, -1) == 1


async def test_clients_take_turns():
    pool = ProcessPool(1)
    results = []

    async def run_call(client_key):
        with use_client_key(client_key):
            results.append(await pool.run_function(str, client_key))

    await asyncio.gather(*map(run_call, ["first", "first", "first", "second"]))

    assert results == ["first", "second", "first", "first"]


@linux_only
async def test_refuses_a_call_over_the_memory_limit():
    with pytest.raises(ApiError, match="cannot be parsed"):
        await ProcessPool(1).run_function(bytearray, MAX_MEMORY_BYTES)


@linux_only
async def test_stops_a_call_over_the_cpu_limit():
    with pytest.raises(ApiError, match="cannot be parsed"):
        await ProcessPool(1).run_function(sum, range(10**10))

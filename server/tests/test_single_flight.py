import asyncio
import weakref
from io import BytesIO

import pytest

from earshot.single_flight import SingleFlight


async def test_a_cancelled_caller_leaves_the_operation_running_for_the_next():
    single_flight = SingleFlight()
    started, released = asyncio.Event(), asyncio.Event()
    run_count = 0

    async def count_run():
        nonlocal run_count
        run_count += 1
        started.set()
        await released.wait()
        return run_count

    first_caller = asyncio.create_task(single_flight.run_operation("key", count_run))
    await started.wait()

    first_caller.cancel()
    released.set()

    assert await single_flight.run_operation("key", count_run) == 1


async def test_a_failure_keeps_no_variable_of_the_operation_alive():
    references = []

    async def fail_after_download():
        content = BytesIO(b"large page")
        references.append(weakref.ref(content))
        raise ValueError("refused")

    with pytest.raises(ValueError, match="refused"):
        await SingleFlight().run_operation("key", fail_after_download)

    assert references[0]() is None

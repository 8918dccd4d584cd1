import asyncio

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

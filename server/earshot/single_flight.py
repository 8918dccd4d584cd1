import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

from earshot.errors import release_frames

ResultT = TypeVar("ResultT")


class SingleFlight(Generic[ResultT]):
    """Lets concurrent callers with the same key share one run of an operation."""

    def __init__(self) -> None:
        self._task_by_key: dict[Hashable, asyncio.Task[ResultT]] = {}

    async def run_operation(
        self, key: Hashable, operation: Callable[[], Awaitable[ResultT]]
    ) -> ResultT:
        task = self._task_by_key.get(key)
        if task is None:
            task = self._task_by_key[key] = asyncio.create_task(
                release_frames_on_failure(operation())
            )
            task.add_done_callback(lambda _task: self._task_by_key.pop(key))
        # One caller's cancellation must not cancel the operation for the others.
        return await asyncio.shield(task)


async def release_frames_on_failure(operation: Awaitable[ResultT]) -> ResultT:
    try:
        return await operation
    except Exception as error:
        release_frames(error)
        raise

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from traceback import clear_frames
from typing import Generic, TypeVar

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
    """Free what a failed operation downloaded.

    A task and its exception form a reference cycle, which would keep the variables of every frame
    in the traceback alive until the next full garbage collection.
    """
    try:
        return await operation
    except Exception as error:
        chained_error: BaseException | None = error
        while chained_error is not None:
            clear_frames(chained_error.__traceback__)
            chained_error = chained_error.__context__
        raise

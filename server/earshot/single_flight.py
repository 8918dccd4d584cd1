import asyncio
from collections.abc import Callable, Coroutine, Hashable
from traceback import clear_frames
from typing import Generic, TypeVar

ResultT = TypeVar("ResultT")


class SingleFlight(Generic[ResultT]):
    """Lets concurrent callers with the same key share one run of an operation."""

    def __init__(self) -> None:
        self._task_by_key: dict[Hashable, asyncio.Task[ResultT]] = {}

    async def run_operation(
        self, key: Hashable, operation: Callable[[], Coroutine[None, None, ResultT]]
    ) -> ResultT:
        task = self._task_by_key.get(key)
        if task is None:
            task = self._task_by_key[key] = asyncio.create_task(operation())
            task.add_done_callback(lambda _task: self._task_by_key.pop(key))
        try:
            # One caller's cancellation must not cancel the operation for the others.
            return await asyncio.shield(task)
        except Exception as error:
            release_frame_variables(error)
            raise


def release_frame_variables(error: BaseException | None) -> None:
    """Free what a failed operation downloaded.

    A task and its exception form a reference cycle, which would keep the variables of every frame
    in the traceback alive until the next full garbage collection.
    """
    while error is not None:
        clear_frames(error.__traceback__)
        error = error.__context__

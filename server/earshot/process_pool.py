"""Runs parsers of untrusted content outside the server's process."""

from collections.abc import Callable
from functools import partial
from typing import TypeVar, TypeVarTuple

from anyio import BrokenWorkerProcess, CapacityLimiter, to_process

from earshot.clients import current_client_key
from earshot.concurrency import KeyedSemaphores
from earshot.errors import ApiError, ErrorCode
from earshot.process_limits import MAX_CPU_SECONDS, MAX_MEMORY_BYTES, call_with_limits

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")


class ProcessPool:
    """Threads would contend with the event loop for the GIL and could not be cancelled."""

    def __init__(self, process_count: int) -> None:
        self._limiter = CapacityLimiter(process_count)
        # Clients take turns: a call waits behind at most `process_count` calls of each other one.
        self._client_slots = KeyedSemaphores(process_count)

    async def run_function(
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        """Call `function` in a child process. Cancelling the call kills that process."""
        call = partial(function, *arguments)
        try:
            async with self._client_slots[current_client_key.get()]:
                return await to_process.run_sync(
                    call_with_limits, call, cancellable=True, limiter=self._limiter
                )
        except (BrokenWorkerProcess, MemoryError) as error:
            message = (
                f"The content cannot be parsed in {MAX_CPU_SECONDS} s of CPU time "
                f"and {MAX_MEMORY_BYTES} bytes of memory."
            )
            raise ApiError(ErrorCode.CONTENT_TOO_LARGE, message) from error

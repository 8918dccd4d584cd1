from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import fail_after

from earshot.errors import ApiError, ErrorCode


@asynccontextmanager
async def enforce_deadline(timeout_seconds: float) -> AsyncIterator[None]:
    """Cancel the block after `timeout_seconds` and raise `fetchTimeout`."""
    try:
        # `asyncio.timeout` cancels only once, and under load httpx can lose that cancellation.
        with fail_after(timeout_seconds):
            yield
    except TimeoutError as error:
        message = f"The request exceeded its {timeout_seconds:g} s timeout."
        raise ApiError(ErrorCode.FETCH_TIMEOUT, message) from error

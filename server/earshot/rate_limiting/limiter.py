"""A fixed-window counter per client and limit."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import BigInteger, Interval, bindparam, case, extract, func
from sqlalchemy.dialects.postgresql import insert

from earshot.autocommit import AutocommitDatabase
from earshot.clients import current_client_key
from earshot.digests import compute_keyed_digest
from earshot.errors import ApiError, ErrorCode, build_retry_header
from earshot.rate_limiting.models import RateLimitCounter
from earshot.secret_key import SecretKeyStore
from earshot.upstream import UpstreamTimeoutError

INCREMENT = bindparam("increment", type_=BigInteger)
WINDOW_END = func.now() + bindparam("window", type_=Interval)
IS_WINDOW_OPEN = RateLimitCounter.expires_at > func.now()
CURRENT_COUNT = case((IS_WINDOW_OPEN, RateLimitCounter.used_count), else_=0)
REMAINING_SECONDS = extract("epoch", RateLimitCounter.expires_at - func.now())
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(used_count=INCREMENT, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.client_digest, RateLimitCounter.limit_name],
        set_={
            # A refund can arrive after the window of its charge has ended.
            "used_count": func.greatest(CURRENT_COUNT + INCREMENT, 0),
            "expires_at": case((IS_WINDOW_OPEN, RateLimitCounter.expires_at), else_=WINDOW_END),
        },
    )
    .returning(RateLimitCounter.used_count, REMAINING_SECONDS)
)


@dataclass(frozen=True)
class Limit:
    name: str
    max_count: int
    window: timedelta


class RateLimiter:
    def __init__(
        self, database: AutocommitDatabase, key_store: SecretKeyStore, requests_per_minute: int
    ) -> None:
        self._database = database
        self._key_store = key_store
        self._requests_per_minute = requests_per_minute

    async def count_request(self, route_name: str) -> None:
        """Raise `rateLimited` if this request exceeds the limit of the current window."""
        limit = Limit(route_name, self._requests_per_minute, timedelta(minutes=1))
        used_count, remaining_seconds = await self._increment_counter(limit, 1)
        if used_count > limit.max_count:
            message = f"This route accepts {limit.max_count} requests per minute."
            raise ApiError(ErrorCode.RATE_LIMITED, message, build_retry_header(remaining_seconds))

    @asynccontextmanager
    async def charge_budget(self, budget: Limit, character_count: int) -> AsyncIterator[None]:
        """Charge `character_count` for the block, or raise `budgetExhausted`.

        A failure is refunded unless it is a timeout, after which the engine may still do the work.
        """
        used_count, remaining_seconds = await self._increment_counter(budget, character_count)
        try:
            if used_count > budget.max_count:
                message = f"The daily {budget.name} budget is {budget.max_count} characters."
                headers = build_retry_header(remaining_seconds)
                raise ApiError(ErrorCode.BUDGET_EXHAUSTED, message, headers)
            yield
        except ApiError as error:
            if not isinstance(error, UpstreamTimeoutError):
                await self._increment_counter(budget, -character_count)
            raise

    async def _increment_counter(self, limit: Limit, increment: int) -> tuple[int, float]:
        """Return the client's new count, and the seconds until its window ends."""
        secret_key = await self._key_store.get_key()
        parameters = {
            "client_digest": compute_keyed_digest(secret_key, current_client_key.get()),
            "limit_name": limit.name,
            "increment": increment,
            "window": limit.window,
        }
        result = await self._database.execute_statement(INCREMENT_COUNTER, parameters)
        used_count, remaining_seconds = result.one()
        return used_count, float(remaining_seconds)

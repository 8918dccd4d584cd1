"""A fixed-window counter per client and route."""

from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from math import ceil

from sqlalchemy import case, extract, func
from sqlalchemy.dialects.postgresql import insert

from earshot.autocommit import AutocommitDatabase
from earshot.errors import ApiError, ErrorCode
from earshot.rate_limiting.models import RateLimitCounter

WINDOW_END = func.now() + timedelta(minutes=1)
IS_WINDOW_OPEN = RateLimitCounter.expires_at > func.now()
REMAINING_SECONDS = extract("epoch", RateLimitCounter.expires_at - func.now())
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(request_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.client_key, RateLimitCounter.route_name],
        set_={
            "request_count": case((IS_WINDOW_OPEN, RateLimitCounter.request_count + 1), else_=1),
            "expires_at": case((IS_WINDOW_OPEN, RateLimitCounter.expires_at), else_=WINDOW_END),
        },
    )
    .returning(RateLimitCounter.request_count, REMAINING_SECONDS)
)


class RateLimiter:
    def __init__(self, database: AutocommitDatabase, requests_per_minute: int) -> None:
        self._database = database
        self._requests_per_minute = requests_per_minute

    async def count_request(self, client_key: str, route_name: str) -> None:
        """Raise `rateLimited` if this request exceeds the limit of the current window."""
        result = await self._database.execute_statement(
            INCREMENT_COUNTER, {"client_key": client_key, "route_name": route_name}
        )
        request_count, remaining_seconds = result.one()
        if request_count > self._requests_per_minute:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"This route accepts {self._requests_per_minute} requests per minute.",
                {"Retry-After": str(ceil(remaining_seconds))},
            )


def get_client_key(host: str) -> str:
    """Identify a client by its IPv4 address or by its IPv6 /64, all of which one device can use."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return host

"""Sends no request to a publisher that has asked the server to wait."""

from contextlib import suppress
from email.utils import parsedate_to_datetime
from time import monotonic, time

import httpx

from earshot.errors import ApiError, ErrorCode, build_retry_header

DEFAULT_DELAY_SECONDS = 60
MAX_DELAY_SECONDS = 3600
MAX_HOST_COUNT = 10_000


class HostBackoff:
    def __init__(self) -> None:
        self._resume_time_by_host: dict[bytes, float] = {}

    def record_response(self, response: httpx.Response) -> None:
        """Start a delay if `response` is a 429, or a 503 with `Retry-After`."""
        retry_after = response.headers.get("Retry-After", "")
        is_overloaded = response.status_code == httpx.codes.SERVICE_UNAVAILABLE and retry_after
        if response.status_code != httpx.codes.TOO_MANY_REQUESTS and not is_overloaded:
            return
        if len(self._resume_time_by_host) >= MAX_HOST_COUNT:
            del self._resume_time_by_host[next(iter(self._resume_time_by_host))]
        delay_seconds = min(parse_retry_after(retry_after), MAX_DELAY_SECONDS)
        self._resume_time_by_host[response.url.netloc] = monotonic() + delay_seconds

    def check_host(self, url: httpx.URL) -> None:
        """Raise `publisherRateLimited` while a delay applies to the host of `url`."""
        remaining_seconds = self._resume_time_by_host.get(url.netloc, 0) - monotonic()
        if remaining_seconds > 0:
            message = f"Host {url.host} has asked the server to retry later."
            headers = build_retry_header(remaining_seconds)
            raise ApiError(ErrorCode.PUBLISHER_RATE_LIMITED, message, headers)


def parse_retry_after(value: str) -> float:
    """Return the delay in seconds of a header that holds either seconds or a date."""
    if value.isdecimal():
        return float(value)
    with suppress(ValueError, OverflowError):
        return parsedate_to_datetime(value).timestamp() - time()
    return DEFAULT_DELAY_SECONDS

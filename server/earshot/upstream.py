"""Requests to the services whose address the operator controls: engines and model providers."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import TypeVar

import httpx
from anyio import fail_after
from pydantic import BaseModel, ValidationError

from earshot.concurrency import ConcurrencyLimiter
from earshot.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

BodyT = TypeVar("BodyT", bound=BaseModel)


class UpstreamTimeoutError(ApiError):
    """No response arrived within `timeout_seconds`, which includes the wait for a slot."""


@dataclass(frozen=True)
class Upstream:
    """Its errors quote neither the request nor the response, since both may contain a key."""

    client: httpx.AsyncClient
    name: str
    base_url: str
    timeout_seconds: float
    unavailable_code: ErrorCode
    limiter: ConcurrencyLimiter

    async def send_request(
        self,
        method: str,
        path: str,
        *,
        headers: Mapping[str, str] | None = None,
        json: Mapping[str, object] | None = None,
    ) -> httpx.Response:
        url = self.base_url.rstrip("/") + path
        try:
            with fail_after(self.timeout_seconds):
                async with (
                    self.limiter.acquire_slot(),
                    self.client.stream(method, url, headers=headers, json=json) as response,
                ):
                    return await copy_response(response)
        except TimeoutError:
            raise self._report_failure("timed out", UpstreamTimeoutError) from None
        except httpx.HTTPError as error:
            raise self._report_failure(f"failed with {type(error).__name__}") from None

    def require_success(self, response: httpx.Response) -> None:
        if not response.is_success:
            raise self._report_failure(f"returned HTTP {response.status_code}")

    def parse_response(self, response: httpx.Response, body_model: type[BodyT]) -> BodyT:
        self.require_success(response)
        try:
            return body_model.model_validate_json(response.content)
        except ValidationError:
            raise self._report_failure("returned a body of an unexpected format") from None

    def _report_failure(self, outcome: str, error_class: type[ApiError] = ApiError) -> ApiError:
        """Log the failure for the operator, and return the error for the client."""
        message = f"The request to {self.name} {outcome}."
        logger.warning(message)
        return error_class(self.unavailable_code, message)


async def copy_response(response: httpx.Response) -> httpx.Response:
    """Read the body into a response that is freed as soon as it is unused.

    A client's response and its stream form a reference cycle, which would keep a body of many
    megabytes alive until the next full garbage collection.
    """
    content = b"".join([chunk async for chunk in response.aiter_raw()])
    return httpx.Response(response.status_code, headers=response.headers, content=content)


def create_upstream_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(
        # Slow summaries must not exhaust the pool that speech requests use.
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        timeout=httpx.Timeout(None, connect=5),
        # The client is shared by all users, so it accepts no cookies.
        cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
    )

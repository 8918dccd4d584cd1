"""The CORS proxy for the browser preview's feed and sync requests."""

from collections.abc import AsyncIterator
from typing import Annotated

import httpx
from fastapi import APIRouter, Depends, Request, Response, status
from fastapi.responses import StreamingResponse
from pydantic import HttpUrl

from stand_in.loopback import require_loopback_caller

METHODS = ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE", "OPTIONS"]
TIMEOUT_SECONDS = 60
FORWARDED_REQUEST_HEADERS = {
    "accept",
    "authorization",
    "content-type",
    "if-modified-since",
    "if-none-match",
    "if-range",
    "range",
    "x-auth-token",
}
# These describe the upstream connection or origin, and would be wrong for the proxy's own.
OMITTED_RESPONSE_HEADER_PREFIXES = (
    "access-control-",
    "alt-svc",
    "clear-site-data",
    "connection",
    "date",
    "keep-alive",
    "server",
    "set-cookie",
    "transfer-encoding",
)
SSL_CONTEXT = httpx.create_ssl_context()

router = APIRouter(dependencies=[Depends(require_loopback_caller)])


async def open_client() -> AsyncIterator[httpx.AsyncClient]:
    """Yield a client per request, so that no cookie passes from one request to another."""
    async with httpx.AsyncClient(
        headers={"user-agent": "Earshot"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
        verify=SSL_CONTEXT,
    ) as client:
        yield client


def build_response_headers(upstream: httpx.Response) -> dict[str, str]:
    headers = {
        name: value
        for name, value in upstream.headers.items()
        if not name.startswith(OMITTED_RESPONSE_HEADER_PREFIXES) and value.isascii()
    }
    # The browser would follow a Location header itself, and leave the proxy.
    if "location" in headers:
        headers["x-proxy-location"] = headers.pop("location")
    # Without no-store the browser's cache would answer refreshes that a phone sends upstream.
    return headers | {"cache-control": "no-store"}


@router.api_route("/proxy", methods=METHODS, include_in_schema=False)
async def forward_request(
    url: HttpUrl,
    request: Request,
    client: Annotated[httpx.AsyncClient, Depends(open_client)],
    follow_redirects: bool = True,
) -> Response:
    headers = [item for item in request.headers.items() if item[0] in FORWARDED_REQUEST_HEADERS]
    upstream_request = client.build_request(
        request.method, str(url), headers=headers, content=await request.body()
    )
    try:
        upstream = await client.send(
            upstream_request, stream=True, follow_redirects=follow_redirects
        )
    except httpx.RequestError as error:
        return Response(repr(error), status.HTTP_502_BAD_GATEWAY, {"x-proxy-error": "unreachable"})
    return StreamingResponse(
        upstream.aiter_raw(), upstream.status_code, build_response_headers(upstream)
    )

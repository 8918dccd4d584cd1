"""Identifies the client of the current request, which every shared resource has a limit for."""

from contextvars import ContextVar
from ipaddress import IPv6Address, ip_address, ip_network

from starlette.types import ASGIApp, Receive, Scope, Send

current_client_key = ContextVar("current_client_key", default="")


def get_client_key(host: str) -> str:
    """Identify a client by its IPv4 address or by its IPv6 /64, all of which one device can use."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return host


class ClientKeyMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        host, _port = scope.get("client") or ("", 0)
        token = current_client_key.set(get_client_key(host))
        try:
            await self._app(scope, receive, send)
        finally:
            current_client_key.reset(token)

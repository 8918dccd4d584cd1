import re
from ipaddress import ip_address

from fastapi import HTTPException, Request, status

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


async def require_loopback_caller(request: Request) -> None:
    """Refuse other machines on the network, and other sites open in the developer's browser."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise HTTPException(status.HTTP_403_FORBIDDEN, "The client address must be loopback")
    if not re.fullmatch(LOOPBACK_ORIGIN_PATTERN, request.headers.get("origin", "")):
        raise HTTPException(status.HTTP_403_FORBIDDEN, "The Origin header must be loopback")

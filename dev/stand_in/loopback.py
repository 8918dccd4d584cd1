import re
from ipaddress import ip_address

from fastapi import HTTPException, Request, status

from stand_in.responses import get_origin

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
PREVIEW_HEADER = "X-Earshot-Preview"


async def require_loopback_caller(request: Request) -> None:
    """Refuse other machines on the network, and other sites open in the developer's browser.

    A page can send `PREVIEW_HEADER` to another origin only after a preflight, which passes for
    `LOOPBACK_ORIGIN_PATTERN` alone. The Host check stops a site that resolves its own name to
    loopback to avoid the preflight. `Origin` is not required, because a browser without
    cross-origin checks omits it.
    """
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise HTTPException(status.HTTP_403_FORBIDDEN, "The client address must be loopback")
    if not re.fullmatch(LOOPBACK_ORIGIN_PATTERN, get_origin(request)):
        raise HTTPException(status.HTTP_403_FORBIDDEN, "The Host header must be loopback")
    if PREVIEW_HEADER not in request.headers:
        raise HTTPException(status.HTTP_403_FORBIDDEN, f"The {PREVIEW_HEADER} header is required")

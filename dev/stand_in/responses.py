"""Template rendering and conditional responses, shared by the routers."""

from hashlib import sha256
from pathlib import Path

from fastapi import Request, Response, status
from mako.lookup import TemplateLookup  # type: ignore[import-untyped]

# The filter "h" escapes every expression for HTML and XML unless the template opts out with "n".
TEMPLATES = TemplateLookup([str(Path(__file__).parent / "templates")], default_filters=["h"])


def get_origin(request: Request) -> str:
    return str(request.base_url).rstrip("/")


def render_template(name: str, request: Request, **context: object) -> str:
    """Render templates/`name`.mako with `context` and the `origin` of `request`."""
    template = TEMPLATES.get_template(f"{name}.mako")
    return str(template.render(origin=get_origin(request), **context))


def build_conditional_response(request: Request, body: str, media_type: str) -> Response:
    """Return `body` with an ETag, or 304 when `request` has that ETag in If-None-Match."""
    headers = {"etag": f'"{sha256(body.encode()).hexdigest()[:16]}"'}
    if request.headers.get("if-none-match") == headers["etag"]:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(body, headers=headers, media_type=f"{media_type}; charset=utf-8")

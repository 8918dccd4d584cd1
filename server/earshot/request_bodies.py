"""Reads a request's body within its limits of size, structure and time."""

from anyio import move_on_after
from starlette.requests import Request

from earshot.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 2 * 1024**2
# Holds a page as a JSON string, or 100 articles of 40,000 characters at three bytes each.
MAX_DOCUMENT_BODY_BYTES = 12 * 1024**2
DOCUMENT_PATHS = ("/extract", "/summarize")
MAX_STRING_COUNT = 100
MAX_STRUCTURE_BYTES = 10_000
TIMEOUT_SECONDS = 120


def get_max_body_bytes(request: Request) -> int:
    """Return the declared length of the body, or the route's limit if the body is chunked."""
    is_document = request.scope["path"].endswith(DOCUMENT_PATHS)
    max_bytes = MAX_DOCUMENT_BODY_BYTES if is_document else MAX_BODY_BYTES
    if "Transfer-Encoding" in request.headers:
        return max_bytes
    declared_bytes = int(request.headers.get("Content-Length", 0))
    check_body_size(declared_bytes, max_bytes)
    return declared_bytes


def check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"The request body exceeds {max_bytes} bytes.")


def check_json_structure(body: bytes) -> None:
    """Every route takes a few strings. Parsed, a body of `[]` values is 25 times its size."""
    unescaped_body = body.replace(b"\\\\", b"").replace(b'\\"', b"")
    parts_outside_strings = unescaped_body.split(b'"', 2 * MAX_STRING_COUNT)[::2]
    # UTF-16 and UTF-32, which the JSON parser accepts too, have NUL bytes and other quote bytes.
    if sum(map(len, parts_outside_strings)) > MAX_STRUCTURE_BYTES or b"\0" in body:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The body is not UTF-8 JSON with a few fields.")


async def read_body(request: Request, max_bytes: int) -> bytes:
    body = bytearray()
    with move_on_after(TIMEOUT_SECONDS):
        async for chunk in request.stream():
            body += chunk
            check_body_size(len(body), max_bytes)
        return bytes(body)
    message = f"The request body did not arrive within {TIMEOUT_SECONDS} s."
    raise ApiError(ErrorCode.INVALID_REQUEST, message)

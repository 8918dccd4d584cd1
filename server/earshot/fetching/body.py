"""Reads a response body in bounded memory."""

import zlib
from io import BytesIO

import httpx

from earshot.errors import ApiError, ErrorCode

# Accepts both the gzip and the zlib container.
AUTO_DETECT_WINDOW_BITS = zlib.MAX_WBITS | 32


async def read_body_prefix(response: httpx.Response, max_bytes: int) -> bytes:
    """Return at most the first `max_bytes` of the decompressed body.

    httpx's own decoders expand each chunk whole, with no limit on the output size.
    """
    encoding = response.headers.get("Content-Encoding", "").lower() or "identity"
    if encoding not in ("identity", "gzip", "deflate"):
        raise ApiError(ErrorCode.UNSUPPORTED_CONTENT, f"Unsupported Content-Encoding {encoding}.")
    decompressor = zlib.decompressobj(AUTO_DETECT_WINDOW_BITS)
    with BytesIO() as body:
        async for chunk in response.aiter_raw():
            remaining_bytes = max_bytes - body.tell()
            if encoding == "identity":
                body.write(chunk[:remaining_bytes])
            else:
                body.write(decompressor.decompress(chunk, remaining_bytes))
            if body.tell() == max_bytes or decompressor.eof:
                return body.getvalue()
        if encoding != "identity":
            raise ApiError(ErrorCode.FETCH_FAILED, f"The {encoding} body is truncated.")
        return body.getvalue()

"""Reads a response body in bounded memory."""

import zlib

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
    # Buffers that grow side by side would fragment the heap.
    chunks = []
    remaining_bytes = max_bytes
    async for raw_chunk in response.aiter_raw():
        if encoding == "identity":
            chunks.append(raw_chunk[:remaining_bytes])
        else:
            chunks.append(decompressor.decompress(raw_chunk, remaining_bytes))
        remaining_bytes -= len(chunks[-1])
        if remaining_bytes == 0 or decompressor.eof:
            return b"".join(chunks)
    if encoding != "identity":
        raise ApiError(ErrorCode.FETCH_FAILED, f"The {encoding} body is truncated.")
    return b"".join(chunks)

"""The directory of resized images, which may be deleted at any time."""

import time
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import anyio

from earshot.digests import DIGEST_LENGTH, compute_digest
from earshot.images.records import IMAGE_LIFETIME

# Matches finished and partial cache files, and nothing else that the directory may hold.
CACHE_FILE_GLOB = "[0-9a-f]" * DIGEST_LENGTH + "-*"
FILE_SYSTEM_BLOCK_BYTES = 4096


def get_image_path(directory: Path, url: str, width: int) -> Path:
    return directory / f"{compute_digest(url)}-{width}.webp"


async def read_image_file(path: Path) -> bytes | None:
    """Return None if the file is missing or unreadable. The write that follows logs any fault."""
    try:
        return await anyio.Path(path).read_bytes()
    except OSError:
        return None


async def write_image_file(path: Path, content: bytes) -> None:
    """Write atomically, so that no other worker reads a partial file."""
    partial_path = anyio.Path(path).with_suffix(f".{uuid4().hex}.partial")
    await partial_path.parent.mkdir(parents=True, exist_ok=True)
    await partial_path.write_bytes(content)
    await partial_path.replace(path)


async def prune_image_files(directory: Path, max_total_bytes: int) -> int:
    """Delete expired files and the oldest ones beyond `max_total_bytes`; return their count."""
    return await anyio.to_thread.run_sync(delete_surplus_files, directory, max_total_bytes)


def delete_surplus_files(directory: Path, max_total_bytes: int) -> int:
    expiry_time = time.time() - IMAGE_LIFETIME.total_seconds()
    total_bytes = deleted_count = 0
    for modified_time, size, path in sorted(list_image_files(directory), reverse=True):
        total_bytes += max(size, FILE_SYSTEM_BLOCK_BYTES)
        if modified_time < expiry_time or total_bytes > max_total_bytes:
            path.unlink(missing_ok=True)
            deleted_count += 1
    return deleted_count


def list_image_files(directory: Path) -> Iterator[tuple[float, int, Path]]:
    for path in directory.glob(CACHE_FILE_GLOB):
        # A running server may rename a partial file after it is listed.
        with suppress(FileNotFoundError):
            status = path.stat()
            yield status.st_mtime, status.st_size, path

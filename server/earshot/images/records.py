"""Issues image ids. Only their URLs are fetched, so the server is not an open proxy."""

from collections.abc import Set
from datetime import timedelta

from earshot.cache import DatabaseCache
from earshot.digests import compute_digest
from earshot.errors import ApiError, ErrorCode
from earshot.images.models import ImageRecord

IMAGE_LIFETIME = timedelta(days=30)


async def register_images(cache: DatabaseCache, urls: Set[str]) -> None:
    # A fixed order prevents a deadlock between two articles that share images.
    rows = [{"id": compute_digest(url), "url": url} for url in sorted(urls)]
    await cache.upsert_rows(ImageRecord, rows, IMAGE_LIFETIME)


async def get_image_url(cache: DatabaseCache, image_id: str) -> str:
    record = await cache.find_row(ImageRecord, image_id)
    if record is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Image {image_id} is unknown or has expired.")
    return record.url

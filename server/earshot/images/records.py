"""Issues image ids. Only their URLs are fetched, so the server is not an open proxy."""

from collections.abc import Mapping
from datetime import timedelta

from earshot.cache import DatabaseCache
from earshot.errors import ApiError, ErrorCode
from earshot.images.models import ImageRecord

IMAGE_LIFETIME = timedelta(days=30)


async def register_images(cache: DatabaseCache, url_by_id: Mapping[str, str]) -> None:
    # A fixed order prevents a deadlock between two articles that share images.
    rows = [{"id": image_id, "url": url} for image_id, url in sorted(url_by_id.items())]
    await cache.upsert_rows(ImageRecord, rows, IMAGE_LIFETIME)


async def get_image_url(cache: DatabaseCache, image_id: str) -> str:
    record = await cache.find_row(ImageRecord, image_id)
    if record is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Image {image_id} is unknown or has expired.")
    return record.url

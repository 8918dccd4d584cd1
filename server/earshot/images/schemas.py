from typing import Annotated

from fastapi import Query, Response

from earshot.images.records import IMAGE_LIFETIME

DEFAULT_IMAGE_WIDTH = 1280

ImageWidth = Annotated[
    int, Query(gt=0, description="In pixels. Rounded up to a cached width; never enlarges.")
]


class ImageResponse(Response):
    media_type = "image/webp"

    def __init__(self, content: bytes, status_code: int = 200) -> None:
        cache_control = f"public, max-age={IMAGE_LIFETIME.total_seconds():.0f}"
        super().__init__(content, status_code, headers={"Cache-Control": cache_control})

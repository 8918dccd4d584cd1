from typing import Annotated

from fastapi import Query, Response

from earshot.images.records import IMAGE_LIFETIME
from earshot.schemas import describe_binary_response

DEFAULT_IMAGE_WIDTH = 1280
IMAGE_MEDIA_TYPE = "image/webp"
IMAGE_RESPONSES = describe_binary_response(IMAGE_MEDIA_TYPE)

ImageWidth = Annotated[
    int, Query(gt=0, description="In pixels. Rounded up to a cached width; never enlarges.")
]


def build_image_response(content: bytes) -> Response:
    headers = {"Cache-Control": f"public, max-age={IMAGE_LIFETIME.total_seconds():.0f}"}
    return Response(content, headers=headers, media_type=IMAGE_MEDIA_TYPE)

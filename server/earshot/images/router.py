from typing import Annotated

from fastapi import APIRouter, Path, Response

from earshot.dependencies import ServicesDep
from earshot.images.schemas import (
    DEFAULT_IMAGE_WIDTH,
    IMAGE_RESPONSES,
    ImageWidth,
    build_image_response,
)

router = APIRouter(tags=["images"])


@router.get("/images/{imageId}", response_class=Response, responses=IMAGE_RESPONSES)
async def get_image(
    image_id: Annotated[str, Path(alias="imageId", pattern=r"^[\w-]{1,64}$")],
    services: ServicesDep,
    width: ImageWidth = DEFAULT_IMAGE_WIDTH,
) -> Response:
    """Return the image with this `data-image-id`, resized."""
    return build_image_response(await services.images.get_image_by_id(image_id, width))

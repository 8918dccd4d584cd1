from typing import Annotated

from fastapi import APIRouter, Path

from earshot.images.schemas import DEFAULT_IMAGE_WIDTH, ImageResponse, ImageWidth
from earshot.images.service import ImageServiceDep

router = APIRouter(tags=["images"])


@router.get("/images/{imageId}", response_class=ImageResponse)
async def get_image(
    image_id: Annotated[str, Path(alias="imageId", pattern=r"^[\w-]{1,64}$")],
    service: ImageServiceDep,
    width: ImageWidth = DEFAULT_IMAGE_WIDTH,
) -> ImageResponse:
    """Return the image with this `data-image-id`, resized."""
    return ImageResponse(await service.get_image_by_id(image_id, width))

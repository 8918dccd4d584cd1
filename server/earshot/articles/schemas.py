from datetime import datetime

from pydantic import Field, HttpUrl

from earshot.schemas import ApiModel


class ExtractRequest(ApiModel):
    url: HttpUrl


class ExtractResponse(ApiModel):
    title: str
    html: str = Field(description="Sanitized HTML. The first 500 images have a `data-image-id`.")
    related_count: int
    author: str | None
    published_at: datetime | None
    language: str | None
    lead_image_url: str | None

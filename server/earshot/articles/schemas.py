from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, Field, HttpUrl, field_validator

from earshot.articles.parsing import MAX_PAGE_BYTES
from earshot.schemas import ApiModel, remove_lone_surrogates

PageHtml = Annotated[str, Field(max_length=MAX_PAGE_BYTES), BeforeValidator(remove_lone_surrogates)]


class ExtractRequest(ApiModel):
    url: HttpUrl = Field(description="Must have no user name or password.")
    html: PageHtml | None = Field(
        default=None,
        description="The page at `url`, as the client fetched it. Nothing is fetched or stored.",
    )
    bypass_cache: bool | None = Field(default=None, description="Fetch the page again.")

    @field_validator("url")
    @classmethod
    def reject_credentials(cls, url: HttpUrl) -> HttpUrl:
        if url.username or url.password:
            raise ValueError("URL must have no user name or password")
        return url


class ExtractResponse(ApiModel):
    title: str
    html: str = Field(
        description="Sanitized HTML. The first 500 images of a fetched page have a `data-image-id`."
    )
    related_count: int
    site_name: str | None = Field(description="What the site calls itself, without its slogan.")
    author: str | None
    published_at: datetime | None
    language: str | None
    lead_image_url: str | None
    final_url: str = Field(description="The first page's URL after redirects and interstitials.")
    next_page_url: str | None = Field(description="A further page that `html` does not include.")
    is_preview: bool = Field(description="A paywall withholds the rest of the text.")

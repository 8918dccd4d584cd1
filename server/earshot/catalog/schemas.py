from pydantic import Field

from earshot.catalog.models import CatalogKind
from earshot.schemas import ApiModel


class CatalogEntry(ApiModel):
    id: int
    kind: CatalogKind
    title: str
    feed_url: str
    site_url: str | None
    category: str | None
    language: str | None = Field(description="ISO 639 code, in lower case.")
    country: str | None = Field(description="ISO 3166-1 alpha-2 code, in upper case.")


class CatalogEntriesResponse(ApiModel):
    entries: list[CatalogEntry]


class CatalogCategoriesResponse(ApiModel):
    categories: list[str]

from typing import Annotated

from fastapi import APIRouter, Path, Query, Response

from earshot.catalog.browsing import list_categories, list_popular_entries
from earshot.catalog.models import CatalogKind
from earshot.catalog.schemas import CatalogCategoriesResponse, CatalogEntriesResponse
from earshot.catalog.search import search_entries
from earshot.dependencies import ServicesDep, SessionDep
from earshot.images.schemas import IMAGE_RESPONSES, ImageWidth, build_image_response

router = APIRouter(prefix="/catalog", tags=["catalog"])

DEFAULT_ARTWORK_WIDTH = 320

EntryId = Annotated[int, Path(alias="entryId", gt=0, lt=2**53)]
SearchQuery = Annotated[str, Query(max_length=2000)]
# PostgreSQL's text type cannot hold NUL.
CategoryQuery = Annotated[str | None, Query(pattern=r"^[^\x00]*$")]
CountryQuery = Annotated[str | None, Query(pattern="^[A-Za-z0-9]{0,3}$")]


@router.get("/search")
async def search_catalog(
    session: SessionDep, query: SearchQuery, kind: CatalogKind | None = None
) -> CatalogEntriesResponse:
    """Find entries by title, host or category. `query` is plain text and may be incomplete."""
    entries = await search_entries(session, query, kind)
    return CatalogEntriesResponse(entries=entries)


@router.get("/popular")
async def list_popular_catalog_entries(
    session: SessionDep,
    kind: CatalogKind | None = None,
    category: CategoryQuery = None,
    country: CountryQuery = None,
) -> CatalogEntriesResponse:
    """List the highest-ranked entries, with those from the region code `country` first."""
    entries = await list_popular_entries(session, kind, category, country)
    return CatalogEntriesResponse(entries=entries)


@router.get("/categories")
async def list_catalog_categories(
    session: SessionDep, kind: CatalogKind | None = None
) -> CatalogCategoriesResponse:
    """List the values of `category` for which `/catalog/popular` has entries."""
    return CatalogCategoriesResponse(categories=await list_categories(session, kind))


@router.get("/entries/{entryId}/artwork", response_class=Response, responses=IMAGE_RESPONSES)
async def get_catalog_artwork(
    entry_id: EntryId, services: ServicesDep, width: ImageWidth = DEFAULT_ARTWORK_WIDTH
) -> Response:
    """Return the image that the entry's feed declares, resized; `notFound` if it has none."""
    return build_image_response(await services.artwork.get_artwork(entry_id, width))

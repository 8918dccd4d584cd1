"""Lists the highest-ranked ("popular") entries, whose number is bounded."""

from functools import cache

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from earshot.catalog.models import CatalogKind, CatalogRecord
from earshot.catalog.ranks import FEATURED_RANK

PAGE_SIZE = 50
POPULAR_ENTRY_COUNT = 3000

Records = type[CatalogRecord]


async def list_popular_entries(
    session: AsyncSession, kind: CatalogKind | None, category: str | None, country: str | None
) -> list[CatalogRecord]:
    popular = alias_popular_records(kind)
    statement = select(popular)
    if category:
        statement = statement.where(popular.category == category)
    if country:
        is_in_country = popular.country.is_not_distinct_from(country.upper())
        statement = statement.order_by(((popular.rank >= FEATURED_RANK) | is_in_country).desc())
    return list(await session.scalars(limit_to_page(statement, popular)))


async def list_categories(session: AsyncSession, kind: CatalogKind | None) -> list[str]:
    """Return the categories of the popular entries, the largest first."""
    popular = alias_popular_records(kind)
    statement = (
        select(popular.category)
        .group_by(popular.category)
        .order_by(func.count().desc(), popular.category)
    )
    return [category for category in await session.scalars(statement) if category]


def limit_to_page(statement: Select[CatalogRecord], records: Records) -> Select[CatalogRecord]:
    """Select the first page of `statement`, breaking the ties in its order by rank."""
    return statement.order_by(records.rank.desc(), records.id).limit(PAGE_SIZE)


@cache
def alias_popular_records(kind: CatalogKind | None) -> Records:
    by_rank = select_records(kind).order_by(CatalogRecord.rank.desc(), CatalogRecord.id)
    return aliased(CatalogRecord, by_rank.limit(POPULAR_ENTRY_COUNT).subquery())


def select_records(kind: CatalogKind | None) -> Select[CatalogRecord]:
    statement = select(CatalogRecord)
    return statement.where(CatalogRecord.kind == kind) if kind else statement

"""Read queries whose cost is bounded however many entries the catalog has.

Browsing and typo tolerance cover only the highest-ranked ("popular") entries, which are scanned.
All others are reached through the full-text index.
"""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import ColumnElement, Select, and_, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, aliased

from earshot.catalog.models import CatalogKind, CatalogRecord
from earshot.catalog.ranks import FEATURED_RANK
from earshot.catalog.search_terms import build_tsquery, build_typo_pattern, split_query

PAGE_SIZE = 50
POPULAR_ENTRY_COUNT = 3000
MAX_INDEX_MATCH_COUNT = 1000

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
    return await fetch_page(session, statement, popular)


async def list_categories(session: AsyncSession, kind: CatalogKind | None) -> list[str]:
    """Return the categories of the popular entries, the largest first."""
    popular = alias_popular_records(kind)
    statement = (
        select(popular.category)
        .group_by(popular.category)
        .order_by(func.count().desc(), popular.category)
    )
    return [category for category in await session.scalars(statement) if category]


async def search_entries(
    session: AsyncSession, query: str, kind: CatalogKind | None
) -> list[CatalogRecord]:
    """Return popular matches, then other matches, then typo matches if none was popular."""
    terms = split_query(query)
    if not terms:
        return []
    popular = alias_popular_records(kind)
    popular_matches = await fetch_prefix_matches(session, popular, terms)
    if len(popular_matches) == PAGE_SIZE:
        return popular_matches
    index_matches = await fetch_prefix_matches(session, alias_index_matches(kind, terms), terms)
    may_have_typo = not popular_matches and len(index_matches) < PAGE_SIZE
    typo_matches = await fetch_typo_matches(session, popular, terms) if may_have_typo else []
    return list(dict.fromkeys(popular_matches + index_matches + typo_matches))[:PAGE_SIZE]


async def fetch_prefix_matches(
    session: AsyncSession, records: Records, terms: Sequence[str]
) -> list[CatalogRecord]:
    is_whole_title = records.search_title == " ".join(terms)
    is_in_title = build_prefix_condition(records.search_title, terms)
    statement = (
        select(records)
        .where(build_prefix_condition(records.search_text, terms))
        .order_by(is_whole_title.desc(), is_in_title.desc())
    )
    return await fetch_page(session, statement, records)


async def fetch_typo_matches(
    session: AsyncSession, records: Records, terms: Sequence[str]
) -> list[CatalogRecord]:
    # Users add an article to names that have none, as in "the financial times".
    patterns = [build_typo_pattern(term) for term in terms if term != "the"] or terms
    conditions = [records.search_text.regexp_match(pattern) for pattern in patterns]
    return await fetch_page(session, select(records).where(*conditions), records)


async def fetch_page(
    session: AsyncSession, statement: Select[CatalogRecord], records: Records
) -> list[CatalogRecord]:
    """Return the first page of `statement`, breaking the ties in its order by rank."""
    page = statement.order_by(records.rank.desc(), records.id).limit(PAGE_SIZE)
    return list(await session.scalars(page))


@cache
def alias_popular_records(kind: CatalogKind | None) -> Records:
    by_rank = select_records(kind).order_by(CatalogRecord.rank.desc(), CatalogRecord.id)
    return aliased(CatalogRecord, by_rank.limit(POPULAR_ENTRY_COUNT).subquery())


def alias_index_matches(kind: CatalogKind | None, terms: Sequence[str]) -> Records:
    # MATERIALIZED hides the LIMIT from the planner. It overestimates the matches of a rare prefix,
    # and would scan the whole table expecting to stop early.
    matches = (
        select_records(kind)
        .where(CatalogRecord.search_vector.bool_op("@@")(cast(build_tsquery(terms), TSQUERY)))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    return aliased(CatalogRecord, select(matches).limit(MAX_INDEX_MATCH_COUNT).subquery())


def select_records(kind: CatalogKind | None) -> Select[CatalogRecord]:
    statement = select(CatalogRecord)
    return statement.where(CatalogRecord.kind == kind) if kind else statement


def build_prefix_condition(column: Mapped[str], terms: Sequence[str]) -> ColumnElement[bool]:
    """Require each of `terms` at the start of a word of `column`."""
    return and_(*((" " + column).like(f"% {term}%") for term in terms))

"""Search whose cost is bounded however many entries the catalog has.

Prefixes and typos are matched by scanning the popular entries. All others are reached through the
full-text index. The statements are cached, since building one costs more than running it.
"""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import ColumnElement, Select, Text, all_, any_, bindparam, case, cast, select
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, aliased

from earshot.catalog.browsing import (
    PAGE_SIZE,
    Records,
    alias_popular_records,
    limit_to_page,
    select_records,
)
from earshot.catalog.models import CatalogKind, CatalogRecord
from earshot.catalog.search_terms import (
    build_tsquery,
    build_typo_pattern,
    build_typo_prefilter,
    remove_generic_terms,
    split_query,
)

MAX_INDEX_MATCH_COUNT = 1000


async def search_entries(
    session: AsyncSession, query: str, kind: CatalogKind | None
) -> list[CatalogRecord]:
    """Return the matches of `query`, then those of `query` without its generic terms."""
    terms = split_query(query)
    if not terms:
        return []
    matches = await find_matches(session, terms, kind)
    specific_terms = remove_generic_terms(terms)
    if specific_terms and specific_terms != terms:
        matches += await find_matches(session, specific_terms, kind)
        # A title that differs from the query only by generic terms comes first.
        matches.sort(
            key=lambda entry: remove_generic_terms(entry.search_title.split()) != specific_terms
        )
    return list(dict.fromkeys(matches))[:PAGE_SIZE]


async def find_matches(
    session: AsyncSession, terms: Sequence[str], kind: CatalogKind | None
) -> list[CatalogRecord]:
    """Return popular matches, then other matches, then typo matches if none was popular."""
    parameters = build_parameters(terms)
    popular_matches = list(await session.scalars(select_popular_matches(kind), parameters))
    if len(popular_matches) == PAGE_SIZE:
        return popular_matches
    other_matches = list(await session.scalars(select_index_matches(kind), parameters))
    if not popular_matches and len(other_matches) < PAGE_SIZE:
        other_matches += await session.scalars(select_typo_matches(kind), parameters)
    return popular_matches + other_matches


def build_parameters(terms: Sequence[str]) -> dict[str, object]:
    return {
        "whole_title": " ".join(terms),
        "prefix_patterns": [f"% {term}%" for term in terms],
        "tsquery": build_tsquery(terms),
        "typo_prefilter": build_typo_prefilter(max(terms, key=len)),
        "typo_patterns": [build_typo_pattern(term) for term in terms],
    }


@cache
def select_popular_matches(kind: CatalogKind | None) -> Select[CatalogRecord]:
    return select_prefix_matches(alias_popular_records(kind))


@cache
def select_index_matches(kind: CatalogKind | None) -> Select[CatalogRecord]:
    is_match = CatalogRecord.search_vector.bool_op("@@")(cast(bindparam("tsquery"), TSQUERY))
    # MATERIALIZED hides the LIMIT from the planner. It overestimates the matches of a rare prefix,
    # and would scan the whole table expecting to stop early.
    matches = select_records(kind).where(is_match).cte().prefix_with("MATERIALIZED")
    first_matches = select(matches).limit(MAX_INDEX_MATCH_COUNT).subquery()
    return select_prefix_matches(aliased(CatalogRecord, first_matches))


@cache
def select_typo_matches(kind: CatalogKind | None) -> Select[CatalogRecord]:
    popular = alias_popular_records(kind)
    may_match = popular.search_text.like(any_(bindparam("typo_prefilter", type_=ARRAY(Text))))
    is_match = popular.search_text.regexp_match(all_(bindparam("typo_patterns", type_=ARRAY(Text))))
    # With AND, the planner would run the slow regular expressions first.
    return limit_to_page(select(popular).where(case((may_match, is_match))), popular)


def select_prefix_matches(records: Records) -> Select[CatalogRecord]:
    is_whole_title = records.search_title == bindparam("whole_title")
    statement = (
        select(records)
        .where(build_prefix_condition(records.search_text))
        .order_by(is_whole_title.desc(), build_prefix_condition(records.search_title).desc())
    )
    return limit_to_page(statement, records)


def build_prefix_condition(column: Mapped[str]) -> ColumnElement[bool]:
    """Require each term at the start of a word of `column`."""
    return (" " + column).like(all_(bindparam("prefix_patterns", type_=ARRAY(Text))))

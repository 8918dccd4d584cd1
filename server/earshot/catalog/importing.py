"""Normalizes entries from any source and writes them to the catalog in batches."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice
from urllib.parse import urlsplit

from pydantic import HttpUrl, ValidationError
from sqlalchemy import Connection, delete, text, tuple_
from sqlalchemy.dialects.postgresql import insert

from earshot.catalog.models import CatalogKind, CatalogRecord
from earshot.catalog.search_terms import build_search_columns
from earshot.extraction.text import collapse_whitespace

BATCH_SIZE = 2000
MAX_LABEL_LENGTH = 200
LANGUAGE_PATTERN = re.compile(r"[a-z]{2,3}(?![a-z])")

Row = dict[str, str | int | None]


@dataclass(frozen=True)
class ImportedEntry:
    """An entry as its source spells it; a missing value is an empty string."""

    kind: CatalogKind
    rank: int
    feed_url: str
    title: str
    site_url: str = ""
    category: str = ""
    language: str = ""
    country: str = ""


@dataclass
class ImportReport:
    written_count: int = 0
    unchanged_count: int = 0
    invalid_count: int = 0


def import_entries(
    connection: Connection, entries: Iterable[ImportedEntry], max_replaced_rank: int
) -> ImportReport:
    """Upsert `entries` by feed URL, keeping every row that is ranked above `max_replaced_rank`.

    Each batch is committed, so an interrupted import keeps its progress.
    """
    report = ImportReport()
    iterator = iter(entries)
    while batch := list(islice(iterator, BATCH_SIZE)):
        rows = [row for entry in batch if (row := build_row(entry))]
        written_count = upsert_rows(connection, rows, max_replaced_rank) if rows else 0
        connection.commit()
        report.written_count += written_count
        report.unchanged_count += len(rows) - written_count
        report.invalid_count += len(batch) - len(rows)
    optimize_table(connection)
    return report


def delete_entries(connection: Connection, feed_urls: Iterable[str], max_rank: int) -> int:
    """Delete the entries with `feed_urls` and a rank up to `max_rank`; return their count."""
    deleted_count = 0
    normalized_urls = filter(None, map(normalize_url, feed_urls))
    while batch := list(islice(normalized_urls, BATCH_SIZE)):
        is_listed = CatalogRecord.feed_url.in_(batch)
        statement = delete(CatalogRecord).where(is_listed, CatalogRecord.rank <= max_rank)
        deleted_count += connection.execute(statement).rowcount
        connection.commit()
    return deleted_count


def optimize_table(connection: Connection) -> None:
    """Update the statistics, and merge the index's pending list, which every search would scan."""
    connection.execute(text("ANALYZE catalog_entries"))
    connection.execute(text("SELECT gin_clean_pending_list('ix_catalog_entries_search_vector')"))
    connection.commit()


def upsert_rows(connection: Connection, rows: Sequence[Row], max_replaced_rank: int) -> int:
    """Return the count of rows that were inserted or changed."""
    statement = insert(CatalogRecord)
    new_values = {statement.table.c[name]: statement.excluded[name] for name in rows[0]}
    is_changed = tuple_(*new_values.keys()).is_distinct_from(tuple_(*new_values.values()))
    upsert = statement.on_conflict_do_update(
        index_elements=[CatalogRecord.feed_url],
        set_=new_values,
        where=(CatalogRecord.rank <= max_replaced_rank) & is_changed,
    )
    return connection.execute(upsert.execution_options(preserve_rowcount=True), rows).rowcount


def build_row(entry: ImportedEntry) -> Row | None:
    """Return the column values of `entry`, or None if its feed URL is invalid."""
    feed_url = normalize_url(entry.feed_url)
    if feed_url is None:
        return None
    site_url = normalize_url(entry.site_url)
    title = normalize_label(entry.title) or urlsplit(feed_url).netloc.removeprefix("www.")
    category = normalize_label(entry.category)
    language_match = LANGUAGE_PATTERN.match(entry.language.strip().lower())
    return {
        "kind": entry.kind,
        "rank": entry.rank,
        "feed_url": feed_url,
        "site_url": site_url,
        "title": title,
        "category": category,
        "language": language_match[0] if language_match else None,
        "country": entry.country.upper() or None,
        **build_search_columns(title, site_url or feed_url, category),
    }


def normalize_url(value: str) -> str | None:
    """Return None unless `value` is an http(s) URL without credentials, which would be public."""
    try:
        url = HttpUrl(value)
    except ValidationError:
        return None
    return None if url.username or url.password else str(url)


def normalize_label(value: str) -> str | None:
    # PostgreSQL's text type cannot hold NUL.
    return collapse_whitespace(value.replace("\0", " "))[:MAX_LABEL_LENGTH] or None

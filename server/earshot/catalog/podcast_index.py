"""Streams the shows of a Podcast Index dump, an SQLite database with one `podcasts` table."""

import html
import sqlite3
from collections.abc import Iterator
from pathlib import Path

from earshot.catalog.importing import ImportedEntry
from earshot.catalog.models import CatalogKind
from earshot.catalog.ranks import MAX_PODCAST_INDEX_RANK

ESTABLISHED_EPISODE_COUNT = 50

# The dump leaves `dead` at 0 long after a feed answers with one of these. Other failures can be
# temporary, or a host's refusal of the index's crawler alone.
GONE_STATUS_CODES = (401, 404, 410)
MIN_FAILURE_STATUS_CODE = 400

# The integer columns can hold empty strings, which CAST converts to 0.
IS_ACTIVE = f"""
    NOT ifnull(CAST(dead AS INTEGER), 0)
    AND ifnull(CAST(episodeCount AS INTEGER), 0) > 0
    AND ifnull(CAST(lastHttpStatus AS INTEGER), 0) NOT IN {GONE_STATUS_CODES}
"""
ACTIVE_SHOWS_QUERY = f"""
    SELECT
        ifnull(url, '') AS url,
        ifnull(title, '') AS title,
        ifnull(link, '') AS link,
        ifnull(language, '') AS language,
        ifnull(category1, '') AS category,
        ifnull(CAST(popularityScore AS INTEGER), 0) AS popularity_score,
        ifnull(CAST(itunesId AS INTEGER), 0) AS itunes_id,
        ifnull(CAST(lastHttpStatus AS INTEGER), 0) AS status_code,
        CAST(episodeCount AS INTEGER) AS episode_count
    FROM podcasts
    WHERE {IS_ACTIVE}
"""

# The dump stores one word of a category per column; the first word identifies it.
CATEGORY_BY_FIRST_WORD = {
    "kids": "Kids & Family",
    "society": "Culture",
    "true": "True Crime",
    "tv": "Film & TV",
}


def open_dump(path: Path) -> sqlite3.Connection:
    dump = sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)
    dump.row_factory = sqlite3.Row
    # The dump holds publishers' text, which is not always valid UTF-8.
    dump.text_factory = lambda value: value.decode(errors="replace")
    return dump


def count_shows(dump: sqlite3.Connection) -> int:
    return int(dump.execute(f"SELECT count(*) FROM ({ACTIVE_SHOWS_QUERY})").fetchone()[0])


def read_inactive_feed_urls(dump: sqlite3.Connection) -> Iterator[str]:
    rows = dump.execute(f"SELECT url FROM podcasts WHERE url NOTNULL AND NOT ({IS_ACTIVE})")
    return (row["url"] for row in rows)


def read_shows(dump: sqlite3.Connection) -> Iterator[ImportedEntry]:
    """Yield each show that has episodes and a feed that still exists."""
    for row in dump.execute(ACTIVE_SHOWS_QUERY):
        category = row["category"].lower()
        yield ImportedEntry(
            kind=CatalogKind.PODCAST,
            rank=compute_rank(row),
            feed_url=row["url"],
            title=html.unescape(row["title"]),
            site_url=row["link"],
            category=CATEGORY_BY_FIRST_WORD.get(category, category.title()),
            language=row["language"],
        )


def compute_rank(row: sqlite3.Row) -> int:
    """Order by `popularity_score`, which has only about ten values, and break its ties."""
    if row["status_code"] >= MIN_FAILURE_STATUS_CODE:
        return 0
    tie_breakers = [row["itunes_id"] > 0, row["episode_count"] >= ESTABLISHED_EPISODE_COUNT]
    rank: int = row["popularity_score"] * (len(tie_breakers) + 1) + sum(tie_breakers)
    return min(rank, MAX_PODCAST_INDEX_RANK)

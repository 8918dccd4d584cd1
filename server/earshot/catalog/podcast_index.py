"""Streams the shows of a Podcast Index dump, an SQLite database with one `podcasts` table."""

import html
import sqlite3
from collections.abc import Iterator
from pathlib import Path

from earshot.catalog.importing import ImportedEntry
from earshot.catalog.models import CatalogKind
from earshot.catalog.ranks import MAX_PODCAST_INDEX_RANK

ESTABLISHED_EPISODE_COUNT = 50

# The integer columns can hold empty strings, which CAST converts to 0.
ACTIVE_SHOWS_QUERY = """
    SELECT
        ifnull(url, '') AS url,
        ifnull(title, '') AS title,
        ifnull(link, '') AS link,
        ifnull(language, '') AS language,
        ifnull(category1, '') AS category,
        ifnull(CAST(popularityScore AS INTEGER), 0) AS popularity_score,
        ifnull(CAST(itunesId AS INTEGER), 0) AS itunes_id,
        CAST(episodeCount AS INTEGER) AS episode_count
    FROM podcasts
    WHERE NOT ifnull(CAST(dead AS INTEGER), 0) AND episode_count > 0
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


def read_shows(dump: sqlite3.Connection) -> Iterator[ImportedEntry]:
    """Yield each show that has episodes and is not marked dead."""
    for row in dump.execute(ACTIVE_SHOWS_QUERY):
        category = row["category"].lower()
        yield ImportedEntry(
            kind=CatalogKind.PODCAST,
            rank=compute_rank(row["popularity_score"], row["itunes_id"], row["episode_count"]),
            feed_url=row["url"],
            title=html.unescape(row["title"]),
            site_url=row["link"],
            category=CATEGORY_BY_FIRST_WORD.get(category, category.title()),
            language=row["language"],
        )


def compute_rank(popularity_score: int, itunes_id: int, episode_count: int) -> int:
    """Order by `popularity_score`, which has only about ten values, and break its ties."""
    tie_breakers = [itunes_id > 0, episode_count >= ESTABLISHED_EPISODE_COUNT]
    rank = popularity_score * (len(tie_breakers) + 1) + sum(tie_breakers)
    return min(rank, MAX_PODCAST_INDEX_RANK)

import sqlite3
from contextlib import closing

import pytest

from earshot.catalog.importing import BATCH_SIZE
from earshot.catalog.models import CatalogKind

SHOW = {
    "url": "https://slow.example/feed",
    "title": "Slow Science",
    "link": "https://slow.example/",
    "language": "en-US",
    "category1": "science",
    "dead": 0,
    "lastHttpStatus": 200,
    "itunesId": 1001,
    "episodeCount": 12,
    "popularityScore": 5,
}


@pytest.fixture
def import_dump(run_command, tmp_path):
    def import_dump(*overrides):
        path = tmp_path / "podcastindex_feeds.db"
        path.unlink(missing_ok=True)
        placeholders = ", ".join(f":{name}" for name in SHOW)
        with closing(sqlite3.connect(path)) as dump, dump:
            dump.execute(f"CREATE TABLE podcasts ({', '.join(SHOW)})")
            shows = [SHOW | override for override in overrides]
            dump.executemany(f"INSERT INTO podcasts VALUES ({placeholders})", shows)
        return run_command("import-podcast-index", path)

    return import_dump


def test_maps_the_columns_of_a_show(import_dump, read_rows):
    import_dump({"category1": "true"})

    [row] = read_rows()
    assert (row.kind, row.title) == (CatalogKind.PODCAST, "Slow Science")
    assert (row.site_url, row.category, row.language) == (SHOW["link"], "True Crime", "en")


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        (" Salt &amp;\n Stone ", "Salt & Stone"),
        ("Salt\0Stone", "Salt Stone"),
        (None, "slow.example"),
    ],
)
def test_normalizes_the_title(import_dump, read_rows, title, expected_title):
    import_dump({"title": title})

    assert read_rows()[0].title == expected_title


@pytest.mark.parametrize("value", ["", None])
def test_accepts_missing_values(import_dump, read_rows, value):
    columns = [
        "link",
        "language",
        "category1",
        "dead",
        "lastHttpStatus",
        "itunesId",
        "popularityScore",
    ]

    import_dump(dict.fromkeys(columns, value))

    assert [row.title for row in read_rows()] == ["Slow Science"]


@pytest.mark.parametrize(
    "override",
    [
        {"dead": 1},
        {"episodeCount": 0},
        {"episodeCount": ""},
        {"lastHttpStatus": 404},
        {"lastHttpStatus": "410"},
    ],
)
def test_skips_a_show_with_nothing_to_play(import_dump, read_rows, override):
    import_dump(override)

    assert read_rows() == []


@pytest.mark.parametrize("status_code", [403, 503, 666])
def test_ranks_a_failing_feed_below_its_working_duplicate(import_dump, read_rows, status_code):
    import_dump({"lastHttpStatus": status_code, "popularityScore": 9}, {"url": "https://b.example"})

    failing_show, working_show = read_rows()
    assert failing_show.rank < working_show.rank


def test_removes_a_show_whose_feed_is_gone_in_a_newer_dump(import_dump, read_rows):
    import_dump({})

    import_dump({"lastHttpStatus": 404})

    assert read_rows() == []


def test_ranks_by_popularity_before_episode_count(import_dump, read_rows):
    import_dump({"episodeCount": 900}, {"url": "https://popular.example", "popularityScore": 6})

    long_show, popular_show = read_rows()
    assert popular_show.rank > long_show.rank


def test_updates_a_show_from_a_newer_dump(import_dump, read_rows):
    import_dump({})

    import_dump({"title": "Slower Science", "popularityScore": 1})

    assert [row.title for row in read_rows()] == ["Slower Science"]


@pytest.mark.parametrize("override", [{"popularityScore": 1000}, {"lastHttpStatus": 404}])
def test_keeps_a_curated_entry(add_entries, import_dump, read_rows, override):
    add_entries("Curated Title", feed_url=SHOW["url"])

    import_dump(override)

    assert [row.title for row in read_rows()] == ["Curated Title"]


def test_imports_more_than_one_batch(import_dump, read_rows):
    import_dump(*({"url": f"https://shows.example/{index}"} for index in range(BATCH_SIZE + 1)))

    assert len(read_rows()) == BATCH_SIZE + 1


def test_reports_progress(import_dump):
    assert "Read 0 of 1 shows." in import_dump({}).stderr


def test_rejects_a_file_that_is_not_a_database(run_command, tmp_path):
    path = tmp_path / "podcastindex_feeds.db.tgz"
    path.write_bytes(b"\x1f\x8b" * 100)

    result = run_command("import-podcast-index", path)

    assert "is not an extracted Podcast Index dump" in result.stderr

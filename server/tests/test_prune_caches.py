import os
import time

import pytest
from click.testing import CliRunner

from earshot.cli import cli
from earshot.images.files import get_image_path

SECONDS_PER_DAY = 86400


@pytest.fixture
def prune_caches(database_url, tmp_path):
    environment = {
        "DATABASE_URL": database_url,
        "IMAGE_CACHE_DIRECTORY": str(tmp_path),
        "IMAGE_CACHE_MEGABYTES": "1",
        "CACHE_TABLE_MEGABYTES": "1",
    }
    return lambda: CliRunner(env=environment).invoke(cli, "prune-caches", catch_exceptions=False)


def create_file(path, age_days, size=1):
    path.write_bytes(bytes(size))
    modified_time = time.time() - age_days * SECONDS_PER_DAY
    os.utime(path, (modified_time, modified_time))
    return path


def test_deletes_only_expired_rows(prune_caches, execute_sql):
    execute_sql(
        "INSERT INTO cached_articles"
        " (url_digest, title, html, related_count, final_url, is_preview, expires_at)"
        " VALUES ('expired', '', '', 0, '', false, now());"
        "INSERT INTO cached_translations VALUES ('expired', '', now());"
        "INSERT INTO rate_limit_counters VALUES ('expired', '', 1, now());"
        "INSERT INTO image_records VALUES ('expired', '', now()), ('valid', '', 'infinity')"
    )

    result = prune_caches()

    assert result.output == "Deleted rows: 4. Deleted image files: 0.\n"
    assert execute_sql("SELECT id FROM image_records") == [("valid",)]


def test_deletes_the_oldest_rows_beyond_the_size_limit(prune_caches, execute_sql):
    for day in (1, 2, 3):
        values = f"'{day}', '{os.urandom(200_000).hex()}', now() + '{day} days'"
        execute_sql(f"INSERT INTO cached_translations VALUES ({values})")

    prune_caches()

    assert sorted(execute_sql("SELECT request_digest FROM cached_translations")) == [("2",), ("3",)]


def test_deletes_expired_images(prune_caches, tmp_path):
    create_file(get_image_path(tmp_path, "expired", 160), age_days=31)
    valid_path = create_file(get_image_path(tmp_path, "valid", 160), age_days=29)

    prune_caches()

    assert list(tmp_path.iterdir()) == [valid_path]


def test_deletes_the_oldest_images_beyond_the_size_limit(prune_caches, tmp_path):
    create_file(get_image_path(tmp_path, "older", 160), age_days=2, size=600_000)
    newer_path = create_file(get_image_path(tmp_path, "newer", 160), age_days=1, size=600_000)

    prune_caches()

    assert list(tmp_path.iterdir()) == [newer_path]


def test_keeps_a_file_that_the_server_did_not_write(prune_caches, tmp_path):
    foreign_path = create_file(tmp_path / "photo-160.webp", age_days=365)

    prune_caches()

    assert foreign_path.exists()

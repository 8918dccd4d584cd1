"""The `catalog` command group."""

import re
import sqlite3
from collections.abc import Iterable, Iterator
from contextlib import closing
from pathlib import Path

import click

from earshot.catalog.importing import ImportedEntry, delete_entries, import_entries
from earshot.catalog.models import CatalogKind
from earshot.catalog.opml import InvalidOpmlError, parse_opml
from earshot.catalog.podcast_index import (
    count_shows,
    open_dump,
    read_inactive_feed_urls,
    read_shows,
)
from earshot.catalog.ranks import DEFAULT_OPML_RANK, FEATURED_RANK, MAX_PODCAST_INDEX_RANK
from earshot.database import create_sync_engine
from earshot.settings import Settings

PROGRESS_INTERVAL = 50_000
INPUT_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)

catalog_commands = click.Group("catalog", help="Add entries to the catalog.")


def validate_country(_context: click.Context, _option: click.Parameter, country: str) -> str:
    if country and not re.fullmatch("[A-Za-z]{2}", country):
        raise click.BadParameter(f"{country!r} is not a two-letter ISO 3166-1 code.")
    return country


@catalog_commands.command()
@click.argument("opml_path", type=INPUT_FILE)
@click.option(
    "--kind",
    type=click.Choice(CatalogKind, case_sensitive=False),
    default="site",
    show_default=True,
)
@click.option(
    "--rank",
    type=click.IntRange(0, FEATURED_RANK),
    default=DEFAULT_OPML_RANK,
    show_default=True,
    help=f"Higher is listed first: the starter catalog has 40-100; {FEATURED_RANK} precedes all.",
)
@click.option("--category", help="Replaces the default, which is each feed's folder name.")
@click.option("--country", default="", callback=validate_country, help="A code such as DE.")
def import_opml(
    opml_path: Path, kind: CatalogKind, rank: int, category: str | None, country: str
) -> None:
    """Import the feeds of OPML_PATH. An existing entry of a higher rank is left unchanged."""
    try:
        feeds = parse_opml(opml_path.read_bytes())
    except InvalidOpmlError as error:
        raise click.ClickException(f"{opml_path} is not an OPML file. {error}") from error
    entries = [
        ImportedEntry(
            kind=kind,
            rank=rank,
            feed_url=feed.feed_url,
            title=feed.title,
            site_url=feed.site_url,
            category=category or feed.folder_name,
            language=feed.language,
            country=country,
        )
        for feed in feeds
    ]
    run_import(entries, max_replaced_rank=rank)


@catalog_commands.command()
@click.argument("dump_path", type=INPUT_FILE)
def import_podcast_index(dump_path: Path) -> None:
    """Import the shows of DUMP_PATH, the extracted podcastindex_feeds.db, and remove dead ones."""
    try:
        with closing(open_dump(dump_path)) as dump:
            remove_shows(read_inactive_feed_urls(dump))
            shows = report_progress(read_shows(dump), count_shows(dump))
            run_import(shows, max_replaced_rank=MAX_PODCAST_INDEX_RANK)
    except sqlite3.DatabaseError as error:
        message = f"{dump_path} is not an extracted Podcast Index dump: {error}."
        raise click.ClickException(message) from error


def report_progress(entries: Iterable[ImportedEntry], total_count: int) -> Iterator[ImportedEntry]:
    # Unlike `click.progressbar`, these lines also reach the log of a scheduled job.
    for index, entry in enumerate(entries):
        if index % PROGRESS_INTERVAL == 0:
            click.echo(f"Read {index:,} of {total_count:,} shows.", err=True)
        yield entry


def remove_shows(feed_urls: Iterable[str]) -> None:
    with create_sync_engine(Settings().database_url).connect() as connection:
        deleted_count = delete_entries(connection, feed_urls, MAX_PODCAST_INDEX_RANK)
    click.echo(f"{deleted_count:,} removed because their feed is gone or empty.")


def run_import(entries: Iterable[ImportedEntry], max_replaced_rank: int) -> None:
    engine = create_sync_engine(Settings().database_url)
    with engine.connect() as connection:
        report = import_entries(connection, entries, max_replaced_rank)
    click.echo(
        f"{report.written_count:,} added or updated, {report.unchanged_count:,} unchanged, "
        f"{report.invalid_count:,} skipped for an invalid feed URL."
    )

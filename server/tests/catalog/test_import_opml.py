import pytest

from earshot.catalog.models import CatalogKind

FEED_URL = "https://www.ledger.example/feed"
OUTLINE = f'<outline text="Harbor Ledger" xmlUrl="{FEED_URL}"/>'


@pytest.fixture
def import_opml(run_command, tmp_path):
    def import_opml(body, *options):
        path = tmp_path / "feeds.opml"
        path.write_text(f'<opml><body><outline text="News">{body}</outline></body></opml>')
        return run_command("import-opml", path, *options)

    return import_opml


async def test_makes_a_feed_searchable_as_a_site(import_opml, fetch_titles):
    import_opml(OUTLINE)

    assert await fetch_titles("search", query="harbor ledger", kind="site") == ["Harbor Ledger"]


def test_uses_the_folder_name_as_the_category(import_opml, read_rows):
    import_opml(OUTLINE)

    assert read_rows()[0].category == "News"


def test_applies_the_options(import_opml, read_rows):
    import_opml(OUTLINE, "--kind=topic", "--rank=70", "--category=Food", "--country=de")

    [row] = read_rows()
    assert (row.kind, row.rank, row.category, row.country) == (CatalogKind.TOPIC, 70, "Food", "DE")


def test_names_an_untitled_feed_after_its_host(import_opml, read_rows):
    import_opml(f'<outline text="" xmlUrl="{FEED_URL}"/>')

    assert read_rows()[0].title == "ledger.example"


def test_changes_nothing_when_rerun(import_opml):
    import_opml(OUTLINE)

    assert "0 added or updated, 1 unchanged" in import_opml(OUTLINE).output


def test_keeps_an_entry_of_a_higher_rank(add_entries, import_opml, read_rows):
    add_entries("Curated Title", feed_url=FEED_URL, rank=90)

    import_opml(OUTLINE)

    assert [row.title for row in read_rows()] == ["Curated Title"]


@pytest.mark.parametrize(
    "feed_url", ["newsletter:42", "https://", "https://reader:secret@ledger.example/private"]
)
def test_skips_and_counts_an_invalid_feed_url(import_opml, feed_url):
    result = import_opml(f'<outline xmlUrl="{feed_url}"/>{OUTLINE}')

    assert "1 added or updated, 0 unchanged, 1 skipped" in result.output


def test_rejects_an_invalid_country(import_opml):
    assert "not a two-letter" in import_opml(OUTLINE, "--country=Germany").stderr


def test_rejects_a_file_that_is_not_opml(run_command, tmp_path):
    path = tmp_path / "page.html"
    path.write_text("<html></html>")

    assert "is not an OPML file" in run_command("import-opml", path).stderr

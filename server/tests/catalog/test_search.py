import pytest

from earshot.catalog.browsing import PAGE_SIZE, POPULAR_ENTRY_COUNT
from earshot.catalog.models import CatalogKind


@pytest.mark.parametrize("query", ["h", "harb", "Harbor Led", "ledger harbor", "HARBOR LEDGER"])
async def test_finds_a_title_by_the_prefixes_of_its_words(add_entries, fetch_titles, query):
    add_entries("Harbor Ledger", "Slow Science")

    assert await fetch_titles("search", query=query) == ["Harbor Ledger"]


@pytest.mark.parametrize(
    "query",
    ["habror", "harobr", "harbur", "harbr", "harbour", "garbor", "harborledger", "habror legder"],
)
async def test_tolerates_one_typo_per_word(add_entries, fetch_titles, query):
    add_entries("Harbor Ledger", "Slow Science")

    assert await fetch_titles("search", query=query) == ["Harbor Ledger"]


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Écho du Café", "echo du cafe"),
        ("Echo du Cafe", "ÉCHO DU CAFÉ"),
        ("Große Straße", "grosse strasse"),
        ("Łódź", "lod"),
        ("Утренний вестник", "ВЕСТ"),
        ("みなと新聞", "新聞"),
        ("सुबह समाचार", "समाचार"),
        ("O’Hara’s Hour", "oha"),
        ("Tidewatch", "tide watch"),
        ("Harbor Ledger", "the harbor ledger"),
    ],
)
async def test_matches_other_spellings_of_a_title(add_entries, fetch_titles, title, query):
    add_entries(title, "Slow Science")

    assert await fetch_titles("search", query=query) == [title]


@pytest.mark.parametrize("query", ["hlnews", "hlnews.example", "https://www.hlnews.example/"])
async def test_finds_an_entry_by_its_host(add_entries, fetch_titles, query):
    add_entries("Harbor Ledger", site_url="https://www.hlnews.example")
    add_entries("Slow Science")

    assert await fetch_titles("search", query=query) == ["Harbor Ledger"]


@pytest.mark.parametrize(
    "query",
    ["!harbor", "harbor & (", "harbor:* |", '"harbor', "'harbor' --", "%harbor_\\", "\0harbor.*["],
)
async def test_treats_operators_as_plain_text(add_entries, fetch_titles, query):
    add_entries("Harbor Ledger", "Slow Science")

    assert await fetch_titles("search", query=query) == ["Harbor Ledger"]


@pytest.mark.parametrize("query", ["", "  ", "%", "\0", "the", "zeppelin", "long word " * 200])
async def test_returns_nothing_when_no_word_matches(add_entries, fetch_titles, query):
    add_entries("Harbor Ledger")

    assert await fetch_titles("search", query=query) == []


async def test_omits_typo_matches_when_the_query_matches_as_typed(add_entries, fetch_titles):
    add_entries("Cars Weekly", "Cats Weekly")

    assert await fetch_titles("search", query="cars") == ["Cars Weekly"]


async def test_orders_by_whole_title_then_title_words_then_category(add_entries, fetch_titles):
    add_entries("Harbor Ledger", rank=90, category="Science")
    add_entries("Slow Science", rank=80)
    add_entries("Science", rank=70)

    titles = await fetch_titles("search", query="science")

    assert titles == ["Science", "Slow Science", "Harbor Ledger"]


async def test_orders_equal_matches_by_rank(add_entries, fetch_titles):
    add_entries("Harbor Blog", rank=10)
    add_entries("Harbor Ledger", rank=90)

    assert await fetch_titles("search", query="harbor") == ["Harbor Ledger", "Harbor Blog"]


@pytest.mark.parametrize(
    "query",
    ["slow science podcast", "the slow science show", "slow science podc", "slow sceince rss feed"],
)
async def test_ignores_a_generic_word_that_the_title_lacks(add_entries, fetch_titles, query):
    add_entries("Harbor Podcast", "Slow Science")

    assert await fetch_titles("search", query=query) == ["Slow Science"]


async def test_searches_for_a_generic_word_that_stands_alone(add_entries, fetch_titles):
    add_entries("Harbor Podcast", "Slow Science")

    assert await fetch_titles("search", query="podcast") == ["Harbor Podcast"]


async def test_lists_the_named_title_before_others_with_the_generic_word(add_entries, fetch_titles):
    add_entries(*(f"Tides Fan Podcast {index}" for index in range(PAGE_SIZE)), "Tides")

    assert (await fetch_titles("search", query="tides podcast"))[0] == "Tides"


async def test_filters_by_kind(add_entries, fetch_titles):
    add_entries("Harbor Ledger")
    add_entries("Harbor Hour", kind=CatalogKind.PODCAST)

    assert await fetch_titles("search", query="harbor", kind="podcast") == ["Harbor Hour"]


async def test_returns_at_most_one_page(add_entries, fetch_titles):
    add_entries(*(f"Gazette {index}" for index in range(PAGE_SIZE + 1)))

    assert len(await fetch_titles("search", query="gazette")) == PAGE_SIZE


async def test_finds_an_entry_that_is_not_popular(add_entries, fetch_titles):
    add_entries(*(f"Gazette {index}" for index in range(POPULAR_ENTRY_COUNT)))
    add_entries("Harbor Ledger", rank=0)

    assert await fetch_titles("search", query="harbor led") == ["Harbor Ledger"]


async def test_rejects_an_oversized_query(client):
    response = await client.get("/catalog/search", params={"query": "a" * 2001})

    assert response.json()["code"] == "invalidRequest"

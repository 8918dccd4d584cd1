import pytest

from earshot.catalog.models import CatalogKind
from earshot.catalog.ranks import FEATURED_RANK


async def test_lists_popular_entries_by_rank(add_entries, fetch_titles):
    add_entries("Harbor Blog", rank=10)
    add_entries("Harbor Ledger", rank=90)

    assert await fetch_titles("popular") == ["Harbor Ledger", "Harbor Blog"]


async def test_lists_the_requested_country_first(add_entries, fetch_titles):
    add_entries("Harbor Ledger", rank=90, country="US")
    add_entries("Nomad Notes", rank=50)
    add_entries("Hafenblatt", rank=10, country="DE")

    titles = await fetch_titles("popular", country="de")

    assert titles == ["Hafenblatt", "Harbor Ledger", "Nomad Notes"]


async def test_lists_featured_entries_before_the_requested_country(add_entries, fetch_titles):
    add_entries("Hafenblatt", country="DE")
    add_entries("Harbor Ledger", rank=FEATURED_RANK)

    assert await fetch_titles("popular", country="DE") == ["Harbor Ledger", "Hafenblatt"]


async def test_filters_popular_entries_by_kind_and_category(add_entries, fetch_titles):
    add_entries("Lab Notes", category="Science")
    add_entries("Slow Science", kind=CatalogKind.PODCAST, category="Science")
    add_entries("The Long Table", kind=CatalogKind.PODCAST, category="Food")

    assert await fetch_titles("popular", kind="podcast", category="Science") == ["Slow Science"]


async def test_lists_the_categories_of_a_kind_by_size(add_entries, client):
    add_entries("Harbor Ledger", category="News")
    add_entries("The Long Table", kind=CatalogKind.PODCAST, category="Food")
    add_entries("Slow Science", "Lab Hour", kind=CatalogKind.PODCAST, category="Science")
    add_entries("Uncategorized Show", kind=CatalogKind.PODCAST)

    response = await client.get("/catalog/categories", params={"kind": "podcast"})

    assert response.json() == {"categories": ["Science", "Food"]}


@pytest.mark.parametrize("parameters", [{"kind": "book"}, {"category": "\0"}, {"country": "Spain"}])
async def test_rejects_an_invalid_filter(client, parameters):
    response = await client.get("/catalog/popular", params=parameters)

    assert response.json()["code"] == "invalidRequest"

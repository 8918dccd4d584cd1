import pytest

from tests.extraction.pages import (
    BODY,
    CLOSING,
    FILLER,
    OPENING,
    TITLE,
    extract_content,
    extract_page,
    get_block_texts,
)

NAMES = ("Marlow", "Upton", "Northmoor Vale")
DESCRIPTION = "The {name} mill grinds rye on weekdays, and its loft has a view of the estuary."
DESCRIPTIONS = {DESCRIPTION.format(name=name) for name in NAMES}
LINK = '<a href="/mills/old-mill-{number}">'
LINKED_TITLE_CARD = f"<div><h3>{LINK}The old {{name}} water mill</a></h3><p>{DESCRIPTION}</p></div>"
BUTTON_CARD = (
    f'<div class="tile"><img src="/{{number}}.jpg"><h3>{{name}}</h3><p>{DESCRIPTION}</p>'
    f'<div class="btn">{LINK}Details</a></div></div>'
)
PRODUCT_CARD = (
    f'<div class="product"><h3>{{name}}</h3><p>{DESCRIPTION}</p>'
    '<a href="https://shop.example/{number}">Buy a ticket for $10</a></div>'
)


def extract_guide(title, template):
    cards = "".join(
        template.format(name=name, number=number) for number, name in enumerate(NAMES, 1)
    )
    return extract_page(
        f"<main><h1>{title}</h1>{BODY}{cards}</main>", head=f"<title>{title}</title>"
    )


@pytest.mark.parametrize("title", ["3 mills to visit", "Days out: the 3 best mills"])
@pytest.mark.parametrize(
    "template", [LINKED_TITLE_CARD, BUTTON_CARD, PRODUCT_CARD], ids=["title", "button", "product"]
)
def test_speaks_the_cards_that_the_title_counts(title, template):
    assert set(get_block_texts(extract_guide(title, template))) >= DESCRIPTIONS


def test_keeps_the_linked_titles_of_counted_cards():
    article = extract_guide("3 mills to visit", LINKED_TITLE_CARD)

    assert "The old Upton water mill" in get_block_texts(article)


def test_speaks_numbered_cards():
    article = extract_guide(TITLE, LINKED_TITLE_CARD.replace("The old", "{number}. The old"))

    assert set(get_block_texts(article)) >= DESCRIPTIONS


@pytest.mark.parametrize("title", ["5 mills to visit", "The mill is No. 3 in the county"])
def test_does_not_speak_cards_that_the_title_does_not_count(title):
    assert get_block_texts(extract_guide(title, LINKED_TITLE_CARD)) == [OPENING, CLOSING]


def test_speaks_a_short_item_with_the_markup_of_a_long_one():
    short_item = BUTTON_CARD.format(name="Upton", number=2)
    long_item = BUTTON_CARD.replace(DESCRIPTION, FILLER * 12).format(name="Marlow", number=1)

    article = extract_content(f"{BODY}<p>{OPENING * 6}</p>{long_item}{short_item}{BODY}")

    assert DESCRIPTION.format(name="Upton") in get_block_texts(article)


def test_does_not_speak_a_series_of_links_with_one_kicker():
    card = (
        f'<div>{LINK}<img src="/{{number}}.jpg">'
        "<h5>Archive</h5><h4>A fire at the {name} mill</h4></a></div>"
    )

    article = extract_guide(TITLE, f"{card}<p>{DESCRIPTION}</p>")

    assert set(get_block_texts(article)) == {OPENING, CLOSING, *DESCRIPTIONS}


def test_speaks_the_described_chapters_of_a_guide():
    chapters = "".join(f"<h3>{name}</h3><p>{DESCRIPTION.format(name=name)}</p>" for name in NAMES)

    article = extract_content(f'{BODY}<section class="jumplinks">{chapters}</section>{BODY}')

    assert set(get_block_texts(article)) >= DESCRIPTIONS

import pytest

from tests.extraction.pages import FILLER, list_inserted_blocks

TEXT = FILLER.strip()
PITCH = f"<h3>Grain Ledger</h3><p>{TEXT}</p>"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(f"{PITCH}<button>Book a demo</button>", id="button without a link"),
        pytest.param(f'<p>{TEXT}</p><a class="btn" href="https://shop.test/">Go</a>', id="shop"),
        pytest.param(f'<a href="https://shop.test/">{PITCH}</a>', id="one link"),
        pytest.param(f'{PITCH}<input placeholder="Your email">', id="address field"),
        pytest.param(f"{PITCH}<label>{TEXT}</label>", id="consent checkbox"),
        pytest.param(f'<div class="swiper">{PITCH}</div>', id="carousel"),
    ],
)
def test_does_not_speak_a_box_with_controls(content):
    assert {tag for tag, _ in list_inserted_blocks(f"<div>{content}</div>")} <= {"aside"}


def test_speaks_a_short_section_that_ends_with_a_link():
    markup = f'<section><h2>Next steps</h2><p>{TEXT}</p><a href="/minutes">Minutes</a></section>'

    assert list_inserted_blocks(markup)[:2] == [("h2", "Next steps"), ("p", TEXT)]


def test_speaks_adjacent_items_that_each_have_a_button():
    item = f'<div class="item"><p>{TEXT}</p><a class="btn" href="https://shop.test/">Go</a></div>'

    assert list_inserted_blocks(item * 2) == [("p", TEXT)] * 2


def test_removes_a_box_whose_title_announces_other_articles():
    markup = f'<div class="x1"><h6>Read next</h6><a href="/ferry">Ferry</a><p>{TEXT}</p></div>'

    assert list_inserted_blocks(markup) == []


def test_speaks_a_recommendation_whose_link_is_in_a_sentence():
    markup = f'<div class="x1"><h2>Recommended</h2><p>{TEXT} <a href="/rye">Rye</a>.</p></div>'

    assert ("p", f"{TEXT} Rye.") in list_inserted_blocks(markup)

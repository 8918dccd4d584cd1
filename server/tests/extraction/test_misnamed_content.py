import pytest

from tests.extraction.pages import BODY, FILLER, list_inserted_blocks

TEXT = FILLER.strip()
TITLES = ("Sluice", "Millrace")


def build_series(template):
    return "".join(f"<div>{template.format(title)}</div>" for title in TITLES)


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param(f'<div id="privacy"><h2>Privacy</h2><p>{TEXT}</p>{BODY}</div>', id="topic"),
        pytest.param(
            f'<div id="2-share-the-flour"><h2>Share the flour</h2><p>{TEXT}</p></div>', id="slug"
        ),
        pytest.param(
            f'<section id="share-flour"><span id="a"></span><h2>Share flour</h2>{TEXT}</section>',
            id="slug above an anchor",
        ),
        pytest.param(f'<p>{TEXT} She wrote:</p><p class="author-words">{TEXT}</p>', id="announced"),
        pytest.param(f"<aside>{TEXT}</aside>", id="callout"),
    ],
)
def test_speaks_content_whose_markup_suggests_boilerplate(markup):
    assert ("p", TEXT) in list_inserted_blocks(markup)


def test_removes_an_advertisement_below_a_lead_in():
    markup = f'<p>{TEXT} She wrote:</p><div class="ad-slot">{TEXT}</div>'

    assert list_inserted_blocks(markup) == [("p", f"{TEXT} She wrote:")]


def test_removes_a_titled_box_whose_name_is_not_its_topic():
    assert list_inserted_blocks(f'<div id="privacy"><h2>Your choice</h2>{TEXT * 2}</div>') == []


@pytest.mark.parametrize(
    "template",
    ["<button>{}</button>", '<div class="date">{}</div>', '<h2 class="banner">{}</h2>'],
)
def test_keeps_a_series_of_different_titles(template):
    blocks = list_inserted_blocks(build_series(template + BODY))

    assert tuple(text for tag, text in blocks if tag != "aside") == TITLES


def test_removes_a_series_of_different_advertisement_labels():
    assert list_inserted_blocks(build_series('<div class="ad-label">{}</div>' + BODY)) == []


def test_removes_a_series_of_equal_buttons():
    assert list_inserted_blocks(build_series(f"<button>Expand</button>{BODY}")) == []


def test_reveals_the_panel_below_each_button_of_a_series():
    markup = build_series(f"<button>{{}}</button><div hidden><p>{TEXT}</p></div>")

    assert list_inserted_blocks(markup).count(("p", TEXT)) == 2


def test_keeps_a_linked_heading_that_the_next_paragraph_describes():
    title = "Harbour Lane water mill"
    markup = f'<h3><a href="/mills/harbour-lane-mill">{title}</a></h3><p>{title} is open.</p>'

    assert list_inserted_blocks(markup)[0] == ("h3", title)

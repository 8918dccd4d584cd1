import pytest

from tests.extraction.pages import (
    BODY,
    FILLER,
    SITE_URL,
    TITLE,
    extract_content,
    extract_page,
    get_block_texts,
    get_note_texts,
    select_all,
)

SUBTITLE = "Volunteers bring a piece of the creek's past back to life"


def test_includes_a_lead_outside_the_body():
    article = extract_content(f"<p>{FILLER * 2}</p><div>{BODY * 5}</div>")

    assert get_block_texts(article)[0] == (FILLER * 2).strip()


def test_includes_an_opening_photo_outside_the_body():
    article = extract_content(
        f'<figure><img src="/mill.jpg"><figcaption>The mill</figcaption></figure><div>{BODY}</div>'
    )

    assert select_all(article, "*[1]/figcaption/text()") == ["The mill"]


def test_includes_a_wide_opening_photo_without_a_figure_element():
    article = extract_content(f'<div><img src="/mill.jpg" width="900"></div><div>{BODY}</div>')

    assert select_all(article, "*[1]/img/@src") == [f"{SITE_URL}/mill.jpg"]


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param('<img src="/quill.jpg" width="96">', id="portrait"),
        pytest.param('<a href="/shop/"><img src="/sale.jpg" width="900"></a>', id="banner"),
    ],
)
def test_excludes_another_image_above_the_body(markup):
    assert select_all(extract_content(f"<div>{markup}</div><div>{BODY}</div>"), ".//img") == []


@pytest.mark.parametrize("tag", ["p", "h2"])
def test_speaks_a_short_text_that_is_marked_as_the_standfirst(tag):
    article = extract_content(f'<{tag} class="standfirst">{SUBTITLE}</{tag}><div>{BODY * 5}</div>')

    assert select_all(article, "p[1]/text()") == [SUBTITLE]


def test_speaks_a_long_heading_that_the_description_repeats():
    lead = f"{SUBTITLE}, {SUBTITLE}, {SUBTITLE}"

    article = extract_page(
        f"<h1>{TITLE}</h1><h2>{lead}</h2><div>{BODY * 5}</div>",
        head=f'<meta name="description" content="{SUBTITLE}…">',
    )

    assert get_block_texts(article)[0] == lead


def test_short_subtitle_becomes_a_note():
    article = extract_content(f'<h2 class="subtitle">{SUBTITLE}</h2><div>{BODY * 5}</div>')

    assert get_note_texts(article) == [SUBTITLE]


def test_headline_is_not_its_own_subtitle():
    article = extract_page(f'<h1 class="subtitle">{SUBTITLE}</h1><div>{BODY * 5}</div>', head="")

    assert get_note_texts(article) == []


def test_keeps_an_opening_lead_in_above_a_short_line():
    lead_in = "When you choose a millstone, keep these two things in mind:"

    article = extract_content(f"<p>{lead_in}</p><p>Weight</p>{BODY}<p>{FILLER * 4}</p>")

    assert get_block_texts(article)[:2] == [lead_in, "Weight"]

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
    get_note_texts,
)

TEXT = FILLER.strip()
BUTTON = '<a class="btn" href="/trial">Get started</a>'
BANNER = f"<div><h3>Grain Ledger</h3><p>{TEXT}</p>{BUTTON}</div>"


def build_card(title):
    return (
        f'<div class="tile"><img src="/{len(title)}.jpg"><h3>{title}</h3><p>{TEXT}</p>'
        f'<a href="/news/the-{title}-reopens"></a></div>'
    )


CARDS = "".join(map(build_card, ("Ferry", "Bridge", "Harbour")))


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param(BANNER, id="banner"),
        pytest.param(BANNER * 3, id="repeated banner"),
        pytest.param(build_card("Ferry"), id="card"),
        pytest.param('<div class="clip-embed"><div>Ten mills to see</div></div>', id="player"),
        pytest.param('<figure><h3>Figure 1</h3><img src="/wheel.jpg"></figure>', id="figure"),
    ],
)
def test_does_not_speak_an_inset_between_paragraphs(markup):
    article = extract_content(BODY * 2 + markup + BODY * 2)

    assert get_block_texts(article) == [OPENING, CLOSING] * 4


def test_shows_the_text_of_an_inset():
    assert get_note_texts(extract_content(BODY + BANNER + BODY)) == [f"Grain Ledger {TEXT}"]


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param(f'<div class="infobox"><p>{TEXT}</p></div>', id="notice"),
        pytest.param(CARDS, id="cards"),
    ],
)
def test_does_not_speak_a_box_below_the_last_paragraph(markup):
    assert get_block_texts(extract_content(BODY * 3 + markup)) == [OPENING, CLOSING] * 3


def test_does_not_speak_the_profile_of_the_declared_author():
    profile = f'<div><img src="/quill.jpg"><h4>Edda Quill</h4><p>{TEXT}</p></div>'

    article = extract_page(
        f"<article><h1>{TITLE}</h1>{BODY * 3}{profile}</article>",
        head='<meta name="author" content="Edda Quill">',
    )

    assert get_block_texts(article) == [OPENING, CLOSING] * 3


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param(f'<div class="tip"><p>{TEXT}</p></div>{BODY}', id="box without a link"),
        pytest.param(f"{CARDS}{BODY}", id="items of a roundup"),
        pytest.param(BANNER.replace("/trial", "https://shop.test/") + BODY, id="reviewed product"),
        pytest.param(f'<div class="verdict"><p>{TEXT}</p></div>', id="verdict"),
        pytest.param(f'<div class="paywall"><p>{TEXT}</p></div>', id="rest of the body"),
        pytest.param(f"<div><p>{TEXT}</p><aside>{BANNER}</aside></div>", id="beside a banner"),
        pytest.param(f'<div class="box"><h2>Outlook</h2><p>{TEXT}</p></div>', id="last section"),
        pytest.param(f'<h2>Outlook</h2><div class="box"><p>{TEXT}</p></div>', id="below a heading"),
        pytest.param(f'<p>It reads:</p><div class="box"><p>{TEXT}</p></div>', id="announced"),
    ],
)
def test_speaks_a_box_that_belongs_to_the_article(markup):
    assert TEXT in get_block_texts(extract_content(BODY * 3 + markup))


def test_speaks_a_last_box_with_the_style_of_the_body():
    article = extract_content(
        f'<div class="chunk">{BODY * 4}</div><div class="chunk"><p>{TEXT}</p></div>'
    )

    assert get_block_texts(article)[-1] == TEXT


def test_speaks_cards_that_are_most_of_the_article():
    assert get_block_texts(extract_content(BODY + CARDS * 3)).count(TEXT) == 9


def test_does_not_speak_closing_rows_of_cards():
    article = extract_content(
        f'<div class="row">{BODY}<p>{OPENING * 6}</p></div><div class="row">{CARDS}</div>'
    )

    assert TEXT not in get_block_texts(article)


def test_does_not_speak_closing_excerpts():
    excerpts = "".join(
        f'<div><a href="/news/ferry-returns">{title}</a><p>{TEXT[:-1]} […]</p></div>'
        for title in ("Ferry", "Bridge", "Harbour")
    )

    assert get_block_texts(extract_content(BODY * 3 + excerpts)) == [OPENING, CLOSING] * 3

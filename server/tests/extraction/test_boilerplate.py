import pytest

from tests.extraction.pages import (
    BODY,
    CLOSING,
    FILLER,
    OPENING,
    extract_between_paragraphs,
    extract_content,
    get_block_texts,
)


@pytest.mark.parametrize(
    "attribute",
    [
        'class="cookie-consent"',
        'role="dialog"',
        'class="ShareBar"',
        'class="newsletterbox"',
        'id="ad_slot_2"',
        'class="comments"',
        'style="display: none"',
        "hidden",
    ],
)
def test_removes_an_element_marked_as_boilerplate(attribute):
    article = extract_between_paragraphs(f"<div {attribute}><p>{FILLER}</p></div>")

    assert get_block_texts(article) == [OPENING, CLOSING]


@pytest.mark.parametrize(
    "text",
    [
        "Advertisement",
        "- Anzeige -",
        "Story continues below advertisement",
        "Share this:",
        "Facebook | Twitter | Email",
        "4 min read",
        '<a href="/apps">GET THE GAZETTE BY CLICKING HERE</a>',
        "* * *",
        "_____",
        "Photo: Edda Quill",
        "Sign up for our morning newsletter.",
        "Follow Edda Quill on Twitter.",
        "We use cookies to improve your visit.",
    ],
)
def test_removes_an_unmarked_boilerplate_line(text):
    assert get_block_texts(extract_between_paragraphs(f"<p>{text}</p>")) == [OPENING, CLOSING]


@pytest.mark.parametrize(
    "text",
    [
        "Advertisements paid for the first wheel.",
        "Published in 1921, the drawings were lost for decades.",
        "“Sign up for our newsletter,” the miller told everyone.",
        "Residents who sign up will get a loaf, said our guide.",
        "By Easter Monday.",
        "The bakery sells cookies too.",
    ],
)
def test_keeps_a_sentence_that_resembles_boilerplate(text):
    assert text in get_block_texts(extract_between_paragraphs(f"<p>{text}</p>"))


def test_keeps_a_marked_phrase_inside_a_sentence():
    article = extract_between_paragraphs(
        '<p>The last miller left on <span class="date">3 May</span> and he never returned.</p>'
    )

    assert "on 3 May and" in article.html


def test_keeps_a_section_whose_id_comes_from_its_heading():
    article = extract_between_paragraphs(
        f'<section id="social-life"><h2>Social life</h2><p>{FILLER}</p></section>'
    )

    assert get_block_texts(article)[1:3] == ["Social life", FILLER.strip()]


def test_starts_after_the_title_and_the_byline():
    article = extract_content(f"<p>By Edda Quill</p><p>3 May 2026</p>{BODY}")

    assert get_block_texts(article) == [OPENING, CLOSING]


@pytest.mark.parametrize(
    "byline",
    [
        "By Edda Quill and Tom Weir, Gazette",
        "Par Élise Moulin",
        "Reviewed by Tom Weir, head of milling",
    ],
)
def test_removes_a_byline_below_the_lead(byline):
    assert get_block_texts(extract_between_paragraphs(f"<p>{byline}</p>")) == [OPENING, CLOSING]


def test_does_not_speak_a_kicker_above_the_byline():
    article = extract_content(f"<h2>Rural life</h2><p>By Edda Quill</p>{BODY}")

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_keeps_the_author_of_each_book_in_a_roundup():
    article = extract_between_paragraphs(f"<h2>Low Water</h2><p>by Tom Weir</p>{BODY}" * 3)

    assert get_block_texts(article).count("by Tom Weir") == 3


def test_keeps_a_salutation():
    assert get_block_texts(extract_content(f"<p>Dear friends,</p>{BODY}"))[0] == "Dear friends,"


def test_removes_a_heading_left_without_content():
    assert get_block_texts(extract_content(f"{BODY}<h2>Discussion</h2>")) == [OPENING, CLOSING]


def test_keeps_the_short_lines_of_a_closing_poem():
    article = extract_content(BODY + "<p>the wheel goes round</p>" * 8)

    assert get_block_texts(article).count("the wheel goes round") == 8


def test_removes_a_pull_quote():
    article = extract_between_paragraphs(
        "<blockquote>“Volunteers spent four winters rebuilding its wheel”</blockquote>"
    )

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_removes_a_footnote_marker():
    article = extract_between_paragraphs('<p>It is oak.<sup><a href="#note-1">[1]</a></sup></p>')

    assert get_block_texts(article)[1] == "It is oak."


@pytest.mark.parametrize(
    "attribute",
    [
        'class="article-widget"',
        'class="print:px-6"',
        'class="top-[--nav-height]"',
        'id="s-1e01-43ad"',
        'hidden="until-found"',
        'class="accordion-panel" style="display: none"',
        'role="region" hidden',
    ],
)
def test_keeps_a_section_whose_markup_resembles_boilerplate(attribute):
    article = extract_between_paragraphs(f"<div {attribute}><p>{FILLER}</p></div>")

    assert get_block_texts(article) == [OPENING, FILLER.strip(), CLOSING]


@pytest.mark.parametrize(
    "title",
    [
        '<h3><button aria-expanded="false" aria-controls="a1">Is it loud?</button></h3>',
        '<button aria-expanded="false" aria-controls="a1">Is it loud?</button>',
        '<a class="faq__button" href="#a1" aria-controls="a1"><h3>Is it loud?</h3></a>',
        '<div role="button" aria-controls="a1">Is it loud?</div>',
    ],
)
def test_keeps_a_collapsed_section_and_its_title(title):
    article = extract_between_paragraphs(f'{title}<div id="a1" hidden><p>{FILLER}</p></div>')

    assert get_block_texts(article) == [OPENING, "Is it loud?", FILLER.strip(), CLOSING]


def test_keeps_a_subheading_that_names_a_social_network():
    assert "Facebook" in get_block_texts(extract_between_paragraphs("<h2>Facebook</h2>"))


def test_keeps_prose_that_a_read_more_element_collapses():
    article = extract_between_paragraphs(f'<div class="read-more-text"><p>{FILLER}</p></div>')

    assert get_block_texts(article) == [OPENING, FILLER.strip(), CLOSING]


def test_keeps_a_paragraph_that_contains_a_teaser():
    teaser = '<aside><h4><a href="/news/the-new-ferry">The new ferry has arrived</a></h4></aside>'

    article = extract_content(f"{BODY}<p>{FILLER}{teaser}</p>{BODY}")

    assert FILLER.strip() in get_block_texts(article)


def test_removes_a_timestamp_below_the_lead():
    article = extract_between_paragraphs("<p>15.04.2026 - 15:48 Uhr Lesedauer: 2 Min.</p>")

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_keeps_an_entry_that_starts_with_a_timestamp():
    entry = "12/03/2024 14:05 The first crew arrives at the mill."

    assert entry in get_block_texts(extract_between_paragraphs(f"<p>{entry}</p>"))


def test_keeps_a_question_whose_button_ends_with_an_icon():
    article = extract_between_paragraphs(f"<button>Is it loud? <i>+</i></button><p>{FILLER}</p>")

    assert get_block_texts(article)[1].startswith("Is it loud?")


def test_keeps_a_button_that_is_the_term_of_a_definition():
    markup = f"<dl><dt><button>Opening hours</button></dt><dd>{FILLER}</dd></dl>"

    assert "Opening hours" in get_block_texts(extract_between_paragraphs(markup))


def test_keeps_a_field_of_the_last_item_that_the_other_items_have():
    article = extract_content(f"{BODY}<p>Price: £4</p>{BODY}<p>Price: £6</p>")

    assert get_block_texts(article)[-1] == "Price: £6"


def test_keeps_the_only_line_of_an_opening_section():
    article = extract_content(f"<h2>Grain</h2><p>Rye</p><h2>Method</h2>{BODY}")

    assert get_block_texts(article)[:3] == ["Grain", "Rye", "Method"]


def test_removes_the_title_of_a_table_of_contents_that_a_script_fills():
    article = extract_content(f"<h2>On this page</h2><div></div>{BODY}")

    assert get_block_texts(article) == [OPENING, CLOSING]

import pytest

from tests.extraction.pages import (
    BODY,
    CLOSING,
    FILLER,
    OPENING,
    PAGE_URL,
    SITE_URL,
    TITLE,
    extract_between_paragraphs,
    extract_page,
    get_block_texts,
    select_all,
)

HEADLINE = "Ferry returns to the creek"
LINK = f'<a href="{SITE_URL}/news/ferry-returns">{HEADLINE}</a>'
RELATED_BOX = f'<aside data-block="related" data-skip-tts=""><ul><li>{LINK}</li></ul></aside>'


@pytest.mark.parametrize(
    "markup",
    [
        f"<p>{LINK}</p>",
        f"<p><b>Read more:</b> {LINK}</p>",
        f"<p>LUE MYÖS | {LINK}</p>",
        f"<p>Lesen Sie auch: {LINK}</p>",
        f'<p><a href="ferry-returns">RELATED: {HEADLINE}</a></p>',
        f"<h3>More on this story</h3><ul><li>{LINK}</li></ul>",
        f'<div class="related-posts"><h3>Elsewhere</h3>{LINK}</div>',
        f"<div><h3>{LINK}</h3><p>{FILLER}</p></div>",
        f'<aside><a href="ferry-returns"><h3>{HEADLINE}</h3><p>{FILLER}</p></a></aside>',
    ],
)
def test_moves_an_article_link_to_the_box_at_the_end(markup):
    article = extract_between_paragraphs(markup)

    assert article.html == f"<p>{OPENING}</p>\n<p>{CLOSING}</p>\n{RELATED_BOX}"


def test_collects_a_related_list_after_the_article():
    article = extract_page(
        f'<article><h1>{TITLE}</h1>{BODY}</article><div id="related">{LINK}</div>'
    )

    assert article.html.endswith(RELATED_BOX)


def test_counts_a_repeated_link_once():
    assert extract_between_paragraphs(f"<p>{LINK}</p><aside>{LINK}</aside>").related_count == 1


@pytest.mark.parametrize(
    "sentence", [f"As we wrote in {LINK}, trade is up.", f"Read more about it in {LINK}."]
)
def test_keeps_a_link_inside_a_sentence(sentence):
    article = extract_between_paragraphs(f"<p>{sentence}</p>")

    assert article.html == f"<p>{OPENING}</p>\n<p>{sentence}</p>\n<p>{CLOSING}</p>"


def test_keeps_a_link_to_an_external_source_in_the_text():
    article = extract_between_paragraphs(
        '<p><a href="https://archive.example/mill-survey">Survey of tide mills</a></p>'
    )

    assert get_block_texts(article) == [OPENING, "Survey of tide mills", CLOSING]


@pytest.mark.parametrize(
    ("url", "text"),
    [
        ("/tag/tide-mills", "Everything about tide mills"),
        ("/author/edda-quill", "Edda Quill, rural editor"),
        ("https://shop.example/rye-flour", "Stone-ground rye flour"),
        ("/news/all-stories", "View all stories from the creek"),
        ("/2026/05/", "Stories from this month"),
        ("/news/1234", "May 13, 2026 09:30"),
        ("/apps", "Take the Gazette with you"),
        ("/out?url=https%3A%2F%2Fshop.example", "Stone-ground rye flour"),
        ("/mills-and-weirs", "Mills and weirs (12)"),
        (PAGE_URL, TITLE),
    ],
)
def test_excludes_a_link_that_is_not_another_article(url, text):
    article = extract_between_paragraphs(f'<div class="related"><a href="{url}">{text}</a></div>')

    assert select_all(article, "aside") == []


def test_collects_a_headline_from_removed_boilerplate():
    link = '<a href="/news/ferry-returns">Ferry returns to the creek after a long winter</a>'

    assert extract_between_paragraphs(f'<div class="widget">{link}</div>').related_count == 1


@pytest.mark.parametrize(
    ("template", "expected_count"), [("<b>Transport:</b> {}", 1), ("We saw {} twice", 0)]
)
def test_a_list_of_headlines_may_have_kickers_but_not_sentences(template, expected_count):
    item = template.format('<a href="/news/ferry-returns">the ferry that is back in service</a>')

    article = extract_between_paragraphs(f"<ul><li>{item}</li><li>{item}</li></ul>")

    assert article.related_count == expected_count


def test_removes_the_title_of_a_list_of_article_links():
    article = extract_between_paragraphs(f"<h3>Our best</h3><ul><li>{LINK}<li>{LINK}</ul>")

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_keeps_the_links_that_the_author_announces():
    article = extract_between_paragraphs(f"<p>{FILLER}It began with:</p><ul><li>{LINK}</ul>")

    assert HEADLINE in get_block_texts(article)


def test_keeps_the_linked_names_of_a_roundup():
    item = f'<ul><li><a href="/projects/oak-flour-bin">An oak flour bin</a></ul><p>{FILLER}</p>'

    assert get_block_texts(extract_between_paragraphs(item * 4)).count("An oak flour bin") == 4

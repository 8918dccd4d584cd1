import pytest

from earshot.extraction import NoArticleError, extract_article
from earshot.extraction.parsing import MAX_ELEMENT_COUNT
from tests.extraction.pages import (
    BODY,
    CLOSING,
    FILLER,
    OPENING,
    PAGE_URL,
    TITLE,
    extract_between_paragraphs,
    extract_content,
    extract_page,
    get_block_texts,
)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("", id="empty"),
        pytest.param("<!-- nothing -->", id="comment"),
        pytest.param(f'{{"text": "{FILLER * 10}"}}', id="JSON"),
        pytest.param("%PDF-1.7\n" + "\x00\x01\ufffd obj << /Length 9 >> " * 100, id="PDF"),
    ],
)
def test_rejects_content_that_is_not_html(content):
    with pytest.raises(NoArticleError):
        extract_article(content, PAGE_URL)


@pytest.mark.parametrize("start_tags", ["<div>", "<span>", "<blockquote>", "<ul><li>"])
def test_keeps_deeply_nested_text(start_tags):
    article = extract_content(BODY + start_tags * 900 + FILLER)

    assert get_block_texts(article) == [OPENING, CLOSING, FILLER.strip()]


def test_ignores_the_encoding_declared_by_decoded_text():
    html = f'<?xml version="1.0" encoding="latin-1"?><meta charset="latin-1">{BODY}<p>Mühle.</p>'

    assert get_block_texts(extract_article(html, PAGE_URL))[-1] == "Mühle."


def test_replaces_characters_that_cannot_be_stored():
    article = extract_between_paragraphs("<p>Oak\x00 and\ud800 elm.</p>")

    assert b"\x00" not in article.html.encode()


def test_finds_an_article_inside_an_unclosed_menu():
    assert get_block_texts(extract_page(f"<nav>{BODY * 2}")) == [OPENING, CLOSING] * 2


def test_ignores_a_headline_inside_a_template():
    assert get_block_texts(extract_page(f"<template><h1>{TITLE}</h1></template>{BODY}")) == [
        OPENING,
        CLOSING,
    ]


def test_rejects_a_page_over_the_element_limit():
    with pytest.raises(NoArticleError, match="elements"):
        extract_content(BODY + "<br>" * MAX_ELEMENT_COUNT)


def test_accepts_a_control_character_in_the_class_of_the_body():
    article = extract_content(f'<div class="a\x01">{BODY * 5}</div><div><p>{FILLER}</p></div>')

    assert get_block_texts(article) == [OPENING, CLOSING] * 5


def test_accepts_a_control_character_between_lines_of_code():
    assert "<pre>" in extract_between_paragraphs("<pre><div>a</div>\x01<div>b</div></pre>").html

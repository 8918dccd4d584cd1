import pytest

from tests.extraction.pages import (
    BODY,
    CLOSING,
    FILLER,
    OPENING,
    extract_between_paragraphs,
    extract_content,
    get_block_texts,
    get_note_texts,
)


def extract_box(markup):
    return extract_content(BODY * 3 + markup + BODY)


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param(f"<div><p>{FILLER}</p><form><input></form></div>", id="sign-up"),
        pytest.param(f'<div><a href="/author/quill">Edda</a><p>{FILLER}</p></div>', id="author"),
        pytest.param("<ul>" + '<li><a href="#wheel">The wheel</a>' * 3 + "</ul>", id="contents"),
        pytest.param(
            f'<article><a href="/news/ferry-returns">The ferry is back</a><p>{FILLER}</article>',
            id="teaser",
        ),
    ],
)
def test_removes_a_box_without_a_class(markup):
    assert get_block_texts(extract_box(markup)) == [OPENING, CLOSING] * 4


def test_keeps_a_sentence_that_links_to_an_author():
    article = extract_box(f'<div><p>{FILLER}<a href="/author/quill">Edda</a> agrees.</p></div>')

    assert f"{FILLER}Edda agrees." in get_block_texts(article)


def test_keeps_a_standfirst_beside_the_link_to_the_author():
    article = extract_content(f'<div><p>{FILLER}</p><a href="/author/q">Edda</a></div>{BODY * 3}')

    assert get_block_texts(article)[0] == FILLER.strip()


def test_box_after_the_declared_body_becomes_a_note():
    article = extract_content(f'<div class="article-body">{BODY * 3}</div><div>{FILLER * 5}</div>')

    assert get_note_texts(article) == [(FILLER * 5).strip()]


@pytest.mark.parametrize(
    "template",
    [
        '<section role="doc-endnotes"><ol><li>{}</li></ol></section>',
        '<ul class="ref-list"><li>{}</li></ul>',
        '<div class="recipe-rating">{}</div>',
        "<p><small>{}</small></p>",
    ],
)
def test_text_that_is_marked_up_as_secondary_becomes_a_note(template):
    assert get_note_texts(extract_box(template.format(FILLER))) == [FILLER.strip()]


def test_sidenote_leaves_its_sentence_whole():
    article = extract_box(f'<p>The wheel<span class="sidenote">{FILLER}</span> turns.</p>')

    assert '<p>The wheel turns.</p>\n<aside data-skip-tts="">' in article.html


def test_speaks_a_rating_inside_a_sentence():
    article = extract_box('<p>We gave it <span class="rating">four stars</span>.</p>')

    assert "We gave it four stars." in get_block_texts(article)


def test_removes_the_label_of_a_removed_list():
    links = '<a href="/tag/mills">Mills and millers</a>' * 4

    article = extract_box(f'<div><h4>In this story</h4><div class="tags">{links}</div></div>')

    assert get_block_texts(article) == [OPENING, CLOSING] * 4


def test_keeps_a_heading_that_is_named_as_a_target_of_the_contents():
    assert "The wheel" in get_block_texts(extract_box('<h2 class="toc-target">The wheel</h2>'))


@pytest.mark.parametrize(("following", "is_kept"), [("<h2>Flour</h2>", False), ("", True)])
def test_removes_a_heading_only_if_a_removed_list_was_its_whole_section(following, is_kept):
    contents = "<ul>" + '<li><a href="#wheel">The wheel and its stones</a>' * 3 + "</ul>"

    article = extract_box(f"<h2>Overview</h2>{contents}{following}")

    assert ("Overview" in get_block_texts(article)) is is_kept


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param(f"<newsletter-form><p>{FILLER}</p></newsletter-form>", id="custom element"),
        pytest.param('<h3 class="gallery__headline">Ten mills to see</h3>', id="gallery title"),
    ],
)
def test_does_not_speak_a_named_box(markup):
    assert get_block_texts(extract_between_paragraphs(markup)) == [OPENING, CLOSING]


def test_removes_the_marker_of_a_tooltip():
    article = extract_content(f'<p>{OPENING}<span class="tooltip">?</span></p><p>{CLOSING}</p>')

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_keeps_a_heading_whose_box_has_the_name_of_the_body_sections():
    sections = (f"<p>{OPENING * 4}</p>", "<h2>Flour</h2>", f"<p>{CLOSING * 4}</p>")

    article = extract_content("".join(f'<div class="widget">{html}</div>' for html in sections))

    assert "Flour" in get_block_texts(article)

import json

import pytest

from earshot.extraction import NoArticleError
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

CARD = f'<div><h2><a href="/news/ferry-returns">The ferry is back</a></h2><p>{FILLER * 2}</p></div>'


@pytest.mark.parametrize("attribute", ['id="comments"', 'class="sidebar"', 'class="cookie-wall"'])
def test_prefers_the_article_to_longer_boilerplate(attribute):
    article = extract_page(
        f"<div><h1>{TITLE}</h1>{BODY}</div><div {attribute}><p>{FILLER * 10}</p></div>"
    )

    assert get_block_texts(article) == [OPENING, CLOSING]


@pytest.mark.parametrize("class_name", ["content-sidebar", "has-comments", "tag-advertising"])
def test_keeps_a_body_whose_wrapper_has_a_boilerplate_word(class_name):
    article = extract_content(f'<div class="{class_name}">{BODY}</div>')

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_joins_a_body_split_across_containers():
    article = extract_content(
        f'<div class="chunk">{BODY * 5}</div><div class="chunk"><p>{FILLER}</p></div>'
    )

    assert get_block_texts(article) == [OPENING, CLOSING] * 5 + [FILLER.strip()]


def test_stops_before_the_next_article_of_an_infinite_scroll():
    article = extract_page(
        f"<article><h1>{TITLE}</h1>{BODY}</article><article><p>{FILLER * 3}</p></article>"
    )

    assert get_block_texts(article) == [OPENING, CLOSING]


def test_stops_before_preloaded_articles_inside_a_shared_article_element():
    next_article = f"<div><article><h1>The ferry is back</h1><p>{FILLER * 6}</p></article></div>"

    article = extract_page(
        f"<article><div><article><h1>{TITLE}</h1>{BODY}</article></div>{next_article * 3}</article>"
    )

    assert get_block_texts(article) == [OPENING, CLOSING]


@pytest.mark.parametrize(
    "text",
    [
        "The wheel turned at noon. Flour follows on Monday.",
        "水車が六十年ぶりに回った。",
        "潮汐磨坊六十年来首次转动。",
    ],
)
def test_extracts_a_short_post(text):
    assert get_block_texts(extract_content(f"<p>{text}</p>")) == [text]


def test_uses_the_declared_body_of_a_page_rendered_by_script():
    entity = {"@type": "NewsArticle", "articleBody": "\n".join([OPENING, CLOSING] * 4)}

    article = extract_page(
        '<div id="app"></div>',
        head=f'<script type="application/ld+json">{json.dumps(entity)}</script>',
    )

    assert get_block_texts(article) == [OPENING, CLOSING] * 4


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(f"<h1>Page not found</h1><p>{FILLER}</p>", id="error page"),
        pytest.param(
            f'<div id="app"></div><footer><p>{FILLER * 2}</p></footer>', id="only a footer"
        ),
        pytest.param(
            "<noscript>You need to enable JavaScript to run this app.</noscript>", id="script shell"
        ),
        pytest.param(
            f"<h1>Your privacy</h1><p>We use cookies. {FILLER * 3}</p>", id="consent wall"
        ),
        pytest.param(
            "<h1>Latest news</h1>"
            + f'<div><h2><a href="/news/ferry-returns">The ferry is back</a></h2>{FILLER}</div>'
            * 9,
            id="index page",
        ),
    ],
)
def test_rejects_a_page_without_an_article(body):
    with pytest.raises(NoArticleError):
        extract_page(body)


@pytest.mark.parametrize("container", ["article", "main", "div"])
@pytest.mark.parametrize("class_name", ["sidebar-grid", "newsletter-content", "panel widget"])
def test_keeps_body_sections_that_share_a_boilerplate_word(container, class_name):
    sections = f'<div class="{class_name}">{BODY}</div>' * 4

    article = extract_page(f"<{container}><h1>{TITLE}</h1>{BODY}{sections}</{container}>")

    assert get_block_texts(article) == [OPENING, CLOSING] * 5


@pytest.mark.parametrize("class_name", ["entry-content", ""])
def test_keeps_a_nested_listicle_with_its_linked_titles(class_name):
    article = extract_content(
        f'<div class="{class_name}">{BODY}<div><div><div>{CARD * 5}</div></div></div></div>'
    )

    assert get_block_texts(article)[2:] == ["The ferry is back", (FILLER * 2).strip()] * 5


def test_removes_the_teasers_at_the_end_of_a_long_body():
    article = extract_content(f'<div class="entry-content">{BODY * 9}<div>{CARD * 4}</div></div>')

    assert get_block_texts(article) == [OPENING, CLOSING] * 9


@pytest.mark.parametrize("entry_count", [2, 20])
@pytest.mark.parametrize("summary_tag", ["article", "div"])
def test_keeps_the_summary_and_the_entries_of_a_live_blog(summary_tag, entry_count):
    summary = f"<h1>{TITLE}</h1><ul><li>The wheel turns.</li><li>The road is shut.</li></ul>"
    entries = f"<article>{BODY}</article>" * entry_count

    article = extract_page(
        f"<main><{summary_tag}>{summary}</{summary_tag}><div>{entries}</div></main>",
        head='<script type="application/ld+json">{"@type": "LiveBlogPosting"}</script>',
    )

    expected = ["The wheel turns. The road is shut.", *[OPENING, CLOSING] * entry_count]
    assert get_block_texts(article) == expected


def test_includes_an_opening_whose_container_has_the_class_of_the_sections():
    opening = f'<section><div class="copy"><p>{FILLER * 2}</p></div></section>'
    body = f'<section><div class="copy">{BODY}</div></section>' * 8

    article = extract_page(f"<div>{opening}<div>{body}</div></div>")

    assert get_block_texts(article)[0] == (FILLER * 2).strip()

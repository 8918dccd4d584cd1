import json
from datetime import UTC, datetime

import pytest

from tests.extraction.pages import BODY, SITE_URL, TITLE, extract_page

EXPECTED_METADATA = (
    TITLE,
    "Edda Quill",
    datetime(2026, 5, 3, 8, tzinfo=UTC),
    "en-GB",
    f"{SITE_URL}/mill.jpg",
)


def get_metadata(article):
    return (
        article.title,
        article.author,
        article.published_at,
        article.language,
        article.lead_image_url,
    )


def test_reads_meta_tags():
    head = (
        f'<meta property="og:title" content="{TITLE}"><meta name="author" content="Edda Quill">'
        '<meta property="article:published_time" content="2026-05-03T09:00:00+01:00">'
        '<meta property="og:locale" content="en_GB"><meta property="og:image" content="/mill.jpg">'
    )

    assert get_metadata(extract_page(BODY, head=head)) == EXPECTED_METADATA


def test_reads_linked_data():
    entity = {
        "@type": "NewsArticle",
        "headline": TITLE,
        "author": [{"name": "Edda Quill"}],
        "datePublished": "2026-05-03T08:00:00",
        "inLanguage": "en-GB",
        "image": {"url": "/mill.jpg"},
    }
    head = f'<script type="application/ld+json">{json.dumps({"@graph": [entity]})}</script>'

    assert get_metadata(extract_page(BODY, head=head)) == EXPECTED_METADATA


def test_ignores_malformed_metadata():
    head = (
        '<script type="application/ld+json">{"@type":</script><meta name="date" content="soon">'
        '<meta property="og:locale" content="{{locale}}">'
        '<meta property="og:image" content="javascript:go()">'
    )

    assert get_metadata(extract_page(BODY, head=head)) == ("", None, None, None, None)


@pytest.mark.parametrize(
    "title", [f"{TITLE} | Creek News", f"{TITLE} - The Gazette", f"Gazette » {TITLE}"]
)
def test_removes_the_site_name_from_the_title(title):
    assert extract_page(BODY, head=f"<title>{title}</title>").title == TITLE


def test_keeps_a_dash_that_is_part_of_the_title():
    title = f"{TITLE} - and it is loud"

    assert extract_page(BODY, head=f"<title>{title}</title>").title == title


@pytest.mark.parametrize(
    "header",
    [
        f"<h1>Creek News</h1><h2>{TITLE}</h2>",
        f"<h1><span>Heritage</span>{TITLE}</h1>",
        "<h1>The Gazette</h1>",
    ],
)
def test_excludes_a_masthead_or_kicker_from_the_title(header):
    assert extract_page(header + BODY).title == TITLE


def test_removes_the_byline_prefix_from_the_author():
    assert (
        extract_page(BODY, head='<meta name="author" content="By Edda Quill">').author
        == "Edda Quill"
    )


def test_ignores_a_sole_heading_that_is_unrelated_to_the_title():
    assert extract_page(f"{BODY}<h1>0 Comments</h1>").title == TITLE


def test_ignores_a_sole_heading_that_shares_only_the_site_name_with_the_title():
    head = f"<title>{TITLE} - Gazette</title>"

    assert extract_page(f"<h1>Back to the Gazette shop</h1>{BODY}", head=head).title == TITLE


def test_separates_a_kicker_from_the_headline_as_the_title_does():
    headline = "<h1><span>Heritage</span> <span>The mill turns</span></h1>"

    article = extract_page(headline + BODY, head=f"<title>Heritage: {TITLE}</title>")

    assert article.title == "Heritage: The mill turns"


def test_prefers_a_sole_heading_that_rewords_the_title():
    assert extract_page(f"<h1>Flour from the mill</h1>{BODY}").title == "Flour from the mill"


@pytest.mark.parametrize("suffix", [" | Gazette", " - Gazette Stories", "ㅣGazette - Gazette"])
def test_removes_the_site_name_from_the_headline(suffix):
    assert extract_page(f"<h1>{TITLE}{suffix}</h1>{BODY}").title == TITLE


@pytest.mark.parametrize(
    "headline",
    [
        "<h1>The tide mill<br>turns again</h1>",
        f"<h1><style>.a {{color: red}}</style>{TITLE}</h1>",
        '<h1>The <em>tide mill</em> turns again<span class="byline">by Edda</span></h1>',
        f'<h2 class="comments-title">4 replies to “{TITLE}”</h2>',
    ],
)
def test_title_has_only_the_displayed_words_of_the_headline(headline):
    assert extract_page(headline + BODY).title == TITLE

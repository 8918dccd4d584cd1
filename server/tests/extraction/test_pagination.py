from dataclasses import replace

import pytest

from earshot.extraction import extract_article, join_pages
from tests.extraction.pages import (
    BODY,
    CLOSING,
    OPENING,
    PAGE_URL,
    SITE_URL,
    TITLE,
    build_page,
    extract_content,
    get_block_texts,
    select_all,
)

CONTINUATION = "The second pair of stones will follow next winter, if the trust can pay for them."


def find_next_page_url(url, reference, **options):
    html = build_page(f'<h1>{TITLE}</h1>{BODY}<nav><a rel="next" href="{reference}">Next</a></nav>')
    return extract_article(html, url, **options).next_page_url


def build_related_link(slug):
    return f'<p>Read more: <a href="/news/{slug}">A report about {slug} today</a></p>'


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        (PAGE_URL, f"{PAGE_URL}?page=2"),
        (PAGE_URL, f"{PAGE_URL}/seite-2"),
        (f"{PAGE_URL}/", f"{PAGE_URL}/2/"),
        (f"{PAGE_URL}/page/2", f"{PAGE_URL}/page/3"),
        (f"{PAGE_URL}?utm_source=feed", f"{PAGE_URL}?page=2"),
        (f"{SITE_URL}/read?id=84213", f"{SITE_URL}/read?id=84213&page=2"),
        (f"{SITE_URL}/mill-84213.html", f"{SITE_URL}/mill-84213-2.html"),
    ],
)
def test_link_with_the_following_page_number_is_the_next_page(url, expected):
    assert find_next_page_url(url, expected) == expected


@pytest.mark.parametrize(
    ("url", "reference"),
    [
        (PAGE_URL, "/news/ferry-returns-to-service"),
        (PAGE_URL, "/news?page=2"),
        (PAGE_URL, f"{PAGE_URL}/comment-page-2"),
        (PAGE_URL, "https://courier.example/news/tide-mill-turns-again/2"),
        (f"{PAGE_URL}/3", f"{PAGE_URL}/2"),
        (f"{SITE_URL}/comic/12/", "/comic/13/"),
        (f"{SITE_URL}/2025/03/12/", "/2025/03/13/"),
        (f"{SITE_URL}/2025/03/12.html", "/2025/03/13.html"),
        (f"{SITE_URL}/weekly-mill-notes/41", "/weekly-mill-notes/42"),
        (f"{SITE_URL}/a-mill-diary-part-2", "/a-mill-diary-part-3"),
    ],
)
def test_link_to_another_document_is_not_the_next_page(url, reference):
    assert find_next_page_url(url, reference) is None


def test_joined_pages_have_the_title_and_a_repeated_lead_once():
    pages = [extract_content(BODY), extract_content(f"<p>{OPENING}</p><p>{CONTINUATION}</p>")]

    article = join_pages(pages)

    assert (article.title, get_block_texts(article)) == (TITLE, [OPENING, CLOSING, CONTINUATION])


def test_joined_pages_end_with_one_related_box():
    ferry_link, harbour_link = map(build_related_link, ("the-new-ferry", "the-old-harbour"))
    first_page = extract_content(BODY + ferry_link)
    second_page = extract_content(f"<p>{CONTINUATION}</p>{ferry_link}{harbour_link}")

    article = join_pages([first_page, second_page])

    assert [element.tag for element in select_all(article, "*")] == ["p", "p", "p", "aside"]
    assert article.related_count == len(select_all(article, "aside//a")) == 2


def test_joined_pages_keep_a_subheading_that_each_page_has():
    first_page = extract_content(f"<p>{OPENING}</p><h2>Verdict</h2><p>{CLOSING}</p>")
    second_page = extract_content(f"<p>{CONTINUATION}</p><h2>Verdict</h2><p>It works.</p>")

    assert get_block_texts(join_pages([first_page, second_page])).count("Verdict") == 2


def test_further_page_continues_with_a_number_that_has_no_page_word():
    expected = f"{PAGE_URL}/3"

    assert find_next_page_url(f"{PAGE_URL}/2", expected, is_further_page=True) == expected


def test_joined_pages_do_not_continue_after_a_page_that_repeats_the_article():
    page = replace(extract_content(BODY), next_page_url=f"{PAGE_URL}?page=3")

    assert join_pages([page, page]).next_page_url is None

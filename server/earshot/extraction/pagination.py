"""Finds the next page of an article that is split over several."""

import re

from earshot.extraction.article_links import has_article_path
from earshot.extraction.document import Element
from earshot.extraction.urls import resolve_url

PAGE_WORD = r"(?:page|pg|seite|pagina)"
# As in `?page=2`, `/page/2`, `/seite-2`, `/2/` and `/84213-2.html`.
PAGE_NUMBER = re.compile(
    rf"[?&]{PAGE_WORD}=([1-9]\d?)(?=&|$)"
    rf"|(?:[/-]{PAGE_WORD}[/-]?|/|(?<=\d{{3}})[-_,](?=\d+\.))([1-9]\d?)(?=/?(?:\.s?html?)?(?:\?|$))"
)
TRACKING_PARAMETER = re.compile(r"[?&](?:utm_\w+|wt_mc|ref|source)=[^&]*")
URL_PUNCTUATION = re.compile(r"^https?:|[/?&]+")


def find_next_page_url(
    document: Element, url: str, base_url: str, is_further_page: bool
) -> str | None:
    """Return the linked URL that differs from `url` only by the following page number.

    `rel="next"` is no evidence, because blogs also give it to the next post.
    """
    number = PAGE_NUMBER.search(url)
    # In an article's own URL, a number without a page word is an issue's, a chapter's or a day's.
    if number and not is_further_page and not re.search(PAGE_WORD, number[0]):
        return None
    article_key, page_number = _split_page_number(url)
    if not has_article_path(PAGE_NUMBER.sub("", url)):
        return None
    # Most links fail this test, which is much cheaper than resolving them.
    next_number = re.compile(rf"{page_number + 1}(?<!\d{page_number + 1})(?![\w-])")
    for link in document.iter("link", "a"):
        reference = link.get("href", "")
        if next_number.search(reference):
            next_url = resolve_url(reference.partition("#")[0], base_url)
            if next_url and _split_page_number(next_url) == (article_key, page_number + 1):
                return next_url
    return None


def _split_page_number(url: str) -> tuple[str, int]:
    """Return a key that is equal for all pages of one article, and the page number in `url`."""
    url = url.partition("#")[0]
    match = PAGE_NUMBER.search(url)
    article_url = TRACKING_PARAMETER.sub("", PAGE_NUMBER.sub("", url, count=1))
    return URL_PUNCTUATION.sub(" ", article_url).strip(), int(match[1] or match[2]) if match else 1

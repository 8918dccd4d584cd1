"""The CPU-bound part of an extraction, which runs in the process pool."""

from dataclasses import dataclass, replace
from datetime import MAXYEAR, MINYEAR, UTC, datetime

import lxml.html
from bs4.dammit import EncodingDetector, UnicodeDammit
from lxml.etree import strip_attributes

from earshot.digests import compute_keyed_digest
from earshot.errors import ApiError, ErrorCode
from earshot.extraction import (
    ExtractedArticle,
    InterstitialError,
    NoArticleError,
    extract_article,
    join_pages,
    sanitize_html,
)
from earshot.fetching.refusals import has_challenge_markup

MAX_PAGE_BYTES = 5 * 1024**2
# Resolving relative URLs can make an article far larger than its page.
MAX_ARTICLE_LENGTH = 3_000_000
# Some challenge pages explain themselves at enough length to be extracted.
MAX_CHALLENGE_LENGTH = 2000
# Each id is a database row. The app loads an image that has no id from its publisher.
MAX_IMAGE_ID_COUNT = 500
FALLBACK_ENCODING = "windows-1252"


@dataclass(frozen=True)
class ParsedPage:
    url: str
    article: ExtractedArticle
    image_url_by_id: dict[str, str]


@dataclass(frozen=True)
class Interstitial:
    target_url: str


def parse_page(
    content: bytes, charset: str | None, url: str, secret_key: bytes, is_further_page: bool = False
) -> ParsedPage | Interstitial:
    """Parse a page that the server fetched, and give its images ids."""
    page = parse_html(decode_page(content, charset), url, is_further_page)
    return page if isinstance(page, Interstitial) else add_image_ids(page, secret_key)


def parse_html(html: str, url: str, is_further_page: bool = False) -> ParsedPage | Interstitial:
    try:
        article = extract_article(html, url, is_further_page)
    except NoArticleError as error:
        reject_challenge(html)
        if isinstance(error, InterstitialError):
            return Interstitial(error.target_url)
        raise ApiError(ErrorCode.NO_ARTICLE, str(error)) from error
    if len(article.html) > MAX_ARTICLE_LENGTH:
        message = f"The article exceeds {MAX_ARTICLE_LENGTH} characters."
        raise ApiError(ErrorCode.CONTENT_TOO_LARGE, message)
    if len(article.html) <= MAX_CHALLENGE_LENGTH and article.published_at is None:
        reject_challenge(html)
    return ParsedPage(url, replace(article, published_at=convert_to_utc(article.published_at)), {})


def join_parsed_pages(pages: list[ParsedPage], secret_key: bytes) -> ParsedPage:
    article = join_pages([page.article for page in pages])
    return add_image_ids(replace(pages[0], article=article), secret_key)


def reject_challenge(html: str) -> None:
    if has_challenge_markup(html):
        raise ApiError(ErrorCode.PUBLISHER_REFUSED, "The page is a challenge for bots.")


def convert_to_utc(timestamp: datetime | None) -> datetime | None:
    # Some publishing systems write these years for "no date", and in UTC they can overflow.
    if timestamp is None or timestamp.year in (MINYEAR, MAXYEAR):
        return None
    return timestamp.astimezone(UTC)


def decode_page(content: bytes, charset: str | None) -> str:
    encoding = charset or EncodingDetector.find_declared_encoding(content, is_html=True)
    decoder = UnicodeDammit(
        content,
        user_encodings=[encoding] if encoding else [],
        # One invalid byte would otherwise switch the whole page to the fallback encoding.
        exclude_encodings=[] if encoding in (None, FALLBACK_ENCODING) else [FALLBACK_ENCODING],
        is_html=True,
        # Reads the Windows-1252 punctuation of a page labelled ISO-8859-1.
        smart_quotes_to="xml",
    )
    return decoder.unicode_markup or ""


def add_image_ids(page: ParsedPage, secret_key: bytes) -> ParsedPage:
    """Return `page` with a `data-image-id` on its first images, and on no others."""
    root = lxml.html.fragment_fromstring(page.article.html, create_parent=True)
    images = root.xpath(".//img[@src]")[:MAX_IMAGE_ID_COUNT]
    if not images:
        return page
    strip_attributes(root, "data-image-id")
    for image in images:
        image.set("data-image-id", compute_keyed_digest(secret_key, image.get("src")))
    # Sanitizing also removes the parent element that was added above.
    html = sanitize_html(lxml.html.tostring(root, encoding="unicode"))
    url_by_id = {image.get("data-image-id"): image.get("src") for image in images}
    return ParsedPage(page.url, replace(page.article, html=html), url_by_id)

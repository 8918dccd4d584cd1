"""The CPU-bound part of an extraction, which runs in the process pool."""

from dataclasses import dataclass, replace
from datetime import MAXYEAR, MINYEAR, UTC, datetime

import lxml.html
from bs4.dammit import EncodingDetector, UnicodeDammit

from earshot.digests import compute_digest
from earshot.errors import ApiError, ErrorCode
from earshot.extraction import ExtractedArticle, NoArticleError, extract_article, sanitize_html

# Resolving relative URLs can make an article far larger than its page.
MAX_ARTICLE_LENGTH = 3_000_000
# Each id is a database row. The app loads an image that has no id from its publisher.
MAX_IMAGE_ID_COUNT = 500
FALLBACK_ENCODING = "windows-1252"


@dataclass(frozen=True)
class ParsedPage:
    article: ExtractedArticle
    image_urls: set[str]


def parse_page(content: bytes, charset: str | None, url: str) -> ParsedPage:
    try:
        article = extract_article(decode_page(content, charset), url)
    except NoArticleError as error:
        raise ApiError(ErrorCode.NO_ARTICLE, str(error)) from error
    if len(article.html) > MAX_ARTICLE_LENGTH:
        message = f"The article exceeds {MAX_ARTICLE_LENGTH} characters."
        raise ApiError(ErrorCode.CONTENT_TOO_LARGE, message)
    html, image_urls = add_image_ids(article.html)
    published_at = convert_to_utc(article.published_at)
    return ParsedPage(replace(article, html=html, published_at=published_at), image_urls)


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


def add_image_ids(html: str) -> tuple[str, set[str]]:
    """Return `html` with a `data-image-id` on its images, and the URLs of those images."""
    root = lxml.html.fragment_fromstring(html, create_parent=True)
    images = root.xpath(".//img[@src]")[:MAX_IMAGE_ID_COUNT]
    if not images:
        return html, set()
    for image in images:
        image.set("data-image-id", compute_digest(image.get("src")))
    # Sanitizing also removes the parent element that was added above.
    annotated_html = sanitize_html(lxml.html.tostring(root, encoding="unicode"))
    return annotated_html, {image.get("src") for image in images}

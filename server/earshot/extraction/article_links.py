"""Distinguishes a link to another article from tag, share, shop and other links."""

import re
from pathlib import PurePosixPath
from urllib.parse import urlsplit

from earshot.extraction.blocks import Link
from earshot.extraction.text import measure_text
from earshot.extraction.text_patterns import (
    CALL_TO_ACTION,
    NON_HEADLINE,
    RELATED_PREFIX,
    SOLICITATION,
)
from earshot.extraction.urls import is_same_site

NON_ARTICLE_DIRECTORY = re.compile(
    r"/(?:tags?|topics?|them(?:a|en)|categor(?:y|ies)|kategorie|authors?|autor(?:en)?|profiles?"
    r"|users?|search|sharer?|intent|login|register|account|subscri\w+|newsletters?|abo|shop"
    r"|store|produ[ck]t[es]?|dp|cart|warenkorb|tickets|donate|spenden|download|about"
    r"|ueber-uns|contact|(?:privacy|terms)[\w-]*)(?:[/?.]|$)"
)
# A file, a date archive, a search, a share action, a redirect or a comment.
NON_ARTICLE_URL = re.compile(
    r"\.(?:jpe?g|png|gif|webp|pdf|zip|mp3|docx?)\b|/\d{4}(?:/\d\d){1,2}/?$"
    r"|[?&](?:share|replytocom|tag|s|url)=|#comment"
)
# An id, a slug of three words (or two, in a directory), or non-Latin text.
ARTICLE_PATH = re.compile(r"\d{3}|=\d|[-_][^-_/]+[-_]|\w/[a-z]+[-_][a-z]+/?$|%|[^\x00-\x7f]")
# A breadcrumb trail, or a name followed by its item count.
CATEGORY_LABEL = re.compile(r"\w (?:-?>|›) \w| \(\d{1,3}\)$")
SLUG_WORD = re.compile(r"[a-z]{4,}")
LEADING_LABEL = re.compile(r"[^:：|]{0,30}[:：|]\s*")
LEADING_ARROWS = ">→➤►▶• "
MIN_HEADLINE_SIZE = 16
MAX_HEADLINE_LENGTH = 200


def is_article_link(link: Link, page_url: str) -> bool:
    return (
        _is_headline(link.text) and _has_article_url(link) and not is_same_page(link.url, page_url)
    )


def is_internal_article_link(link: Link, page_url: str) -> bool:
    return is_same_site(link.url, page_url) and is_article_link(link, page_url)


def has_article_path(url: str) -> bool:
    parts = urlsplit(url)
    return not _is_excluded_url(url) and ARTICLE_PATH.search(parts.path + parts.query) is not None


def is_same_page(url: str, page_url: str) -> bool:
    target, page = urlsplit(url), urlsplit(page_url)
    return target.path.rstrip("/") == page.path.rstrip("/") and target.query == page.query


def remove_link_label(link: Link) -> Link:
    label = LEADING_LABEL.match(link.text)
    if label and RELATED_PREFIX.match(label[0].lower()):
        return Link(link.text[label.end() :], link.url)
    return Link(link.text.lstrip(LEADING_ARROWS), link.url)


def _has_article_url(link: Link) -> bool:
    if has_article_path(link.url):
        return True
    slug_words = SLUG_WORD.findall(PurePosixPath(urlsplit(link.url).path).stem.lower())
    return any(word in link.text.lower() for word in slug_words) and not _is_excluded_url(link.url)


def _is_excluded_url(url: str) -> bool:
    return any(pattern.search(url.lower()) for pattern in (NON_ARTICLE_DIRECTORY, NON_ARTICLE_URL))


def _is_headline(text: str) -> bool:
    if measure_text(text) < MIN_HEADLINE_SIZE or len(text) > MAX_HEADLINE_LENGTH:
        return False
    # Scripts that are written without spaces take three bytes per character.
    has_several_words = text.count(" ") >= 2 or measure_text(text) > 2 * len(text)
    patterns = (NON_HEADLINE, CATEGORY_LABEL, CALL_TO_ACTION, SOLICITATION)
    lowercase_text = text.lower()
    return has_several_words and not any(pattern.search(lowercase_text) for pattern in patterns)

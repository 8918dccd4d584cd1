"""Tells a link to another story from tag, share, shop and other links."""

import re
from urllib.parse import urlsplit

from earshot.extraction.blocks import Link
from earshot.extraction.text import measure_text
from earshot.extraction.text_patterns import ACTION_LINK, RELATED_PREFIX, SOLICITATION
from earshot.extraction.urls import get_site_name

NON_STORY_URL = re.compile(
    r"/(?:tags?|topics?|them(?:a|en)|categor(?:y|ies)|kategorie|authors?|autor(?:en)?|profiles?"
    r"|users?|search|share|sharer|intent|login|register|account|subscri\w+|newsletters?|abo|shop"
    r"|store|products?|dp|cart|download|about|contact|(?:privacy|terms)[\w-]*)(?:[/?.]|$)"
    r"|\.(?:jpe?g|png|gif|webp|pdf|zip|mp3|docx?)\b|[?&](?:share|replytocom|tag|s)=|#comment",
    re.IGNORECASE,
)
# An id, a slug of several words, a document name or non-Latin text.
STORY_PATH = re.compile(r"\d\d|\w[-_]\w|\.s?html?|%|[^\x00-\x7f]")
LEADING_LABEL = re.compile(r"[^:：|]{0,30}[:：|]\s*")
LEADING_ARROWS = ">→➤►▶• "
MIN_HEADLINE_SIZE = 16
MAX_HEADLINE_LENGTH = 200


def is_story_link(link: Link, page_url: str) -> bool:
    if not _is_headline(link.text) or NON_STORY_URL.search(link.url):
        return False
    target, page = urlsplit(link.url), urlsplit(page_url)
    is_same_page = (target.path.rstrip("/"), target.query) == (page.path.rstrip("/"), page.query)
    return not is_same_page and STORY_PATH.search(target.path + target.query) is not None


def is_internal_story_link(link: Link, page_url: str) -> bool:
    return is_story_link(link, page_url) and get_site_name(link.url) == get_site_name(page_url)


def remove_link_label(link: Link) -> Link:
    label = LEADING_LABEL.match(link.text)
    if label and RELATED_PREFIX.match(label[0].lower()):
        return Link(link.text[label.end() :], link.url)
    return Link(link.text.lstrip(LEADING_ARROWS), link.url)


def _is_headline(text: str) -> bool:
    if measure_text(text) < MIN_HEADLINE_SIZE or len(text) > MAX_HEADLINE_LENGTH:
        return False
    # Scripts that are written without spaces take three bytes per character.
    has_several_words = text.count(" ") >= 2 or measure_text(text) > 2 * len(text)
    lowercase_text = text.lower()
    is_action = ACTION_LINK.match(lowercase_text) or SOLICITATION.search(lowercase_text)
    return has_several_words and not is_action

"""Reads the feeds of an OPML file.

Feed readers export unescaped ampersands, quotes and HTML inside attributes. A recovering XML
parser drops such outlines or alters their URLs, so the file is scanned for outline tags instead.
"""

import html
import re
from collections.abc import Iterator
from dataclasses import dataclass

from bs4.dammit import UnicodeDammit

OPML_ROOT_PATTERN = re.compile(r"<opml[\s>]", re.IGNORECASE)
COMMENT_PATTERN = re.compile(r"<!--.*?-->", re.DOTALL)
OUTLINE_BOUNDARY_PATTERN = re.compile(r"<(/?outline|/body)\b", re.IGNORECASE)
# A quote ends a value only if another attribute or the end of the tag follows it.
ATTRIBUTE_PATTERN = re.compile(
    r"""\b([\w:-]+)\s*=\s*(["'])(.*?)\2(?=\s*(?:[\w:-]+\s*=|/?>))""", re.DOTALL
)
# The semicolon is required, or `&region=` in a URL would be read as `&reg;`.
ENTITY_PATTERN = re.compile(r"&#?\w+;")


class InvalidOpmlError(Exception):
    pass


@dataclass(frozen=True)
class OpmlFeed:
    feed_url: str
    site_url: str
    title: str
    language: str
    folder_name: str


def parse_opml(content: bytes) -> list[OpmlFeed]:
    """Return the feeds in document order; one that is listed twice keeps its first outline."""
    document = UnicodeDammit(content).unicode_markup or ""
    if not OPML_ROOT_PATTERN.search(document):
        raise InvalidOpmlError("The file has no <opml> element.")
    feeds_by_url: dict[str, OpmlFeed] = {}
    for feed in scan_outlines(COMMENT_PATTERN.sub("", document)):
        feeds_by_url.setdefault(feed.feed_url, feed)
    return list(feeds_by_url.values())


def scan_outlines(document: str) -> Iterator[OpmlFeed]:
    folder_names: list[str] = []
    _, *parts = OUTLINE_BOUNDARY_PATTERN.split(document)
    for tag_name, markup in zip(parts[::2], parts[1::2], strict=True):
        if tag_name.startswith("/"):
            folder_names = folder_names[:-1]
            continue
        attributes = parse_attributes(markup)
        title = attributes.get("title") or attributes.get("text", "")
        folder_name = folder_names[-1] if folder_names else ""
        if feed_url := attributes.get("xmlurl"):
            site_url, language = attributes.get("htmlurl", ""), attributes.get("language", "")
            yield OpmlFeed(feed_url, site_url, title, language, folder_name)
        if not markup.rstrip().endswith("/>"):
            folder_names.append(folder_name if feed_url else title)


def parse_attributes(markup: str) -> dict[str, str]:
    """Return the values by lower-case name. The first wins, as HTML in a value can repeat one."""
    attributes: dict[str, str] = {}
    for name, _quote, value in ATTRIBUTE_PATTERN.findall(markup):
        unescaped = ENTITY_PATTERN.sub(lambda entity: html.unescape(entity[0]), value)
        attributes.setdefault(name.lower(), unescaped.strip())
    return attributes

"""Builds small pages of a fictional publisher and inspects their extraction."""

import lxml.html

from earshot.extraction import extract_article

SITE_URL = "https://gazette.example"
PAGE_URL = f"{SITE_URL}/news/tide-mill-turns-again"
TITLE = "The tide mill turns again"
OPENING = (
    "The tide mill at Marlow Creek ground its first sack of flour in sixty years on Saturday,"
    " after volunteers spent four winters rebuilding its wheel from the original drawings."
)
CLOSING = (
    "The miller expects to work two tides a day from April, and the village bakery has already"
    " promised to buy everything that the stones can produce during their first season."
)
BODY = f"<p>{OPENING}</p><p>{CLOSING}</p>"
FILLER = "This sentence belongs to another part of the page, and is long enough to pass for prose. "


def build_page(body, head=f"<title>{TITLE}</title>"):
    return f"<!doctype html><html><head>{head}</head><body>{body}</body></html>"


def extract_page(body, **options):
    return extract_article(build_page(body, **options), PAGE_URL)


def extract_content(content):
    return extract_page(f"<article><h1>{TITLE}</h1>{content}</article>")


def extract_between_paragraphs(markup):
    return extract_content(f"<p>{OPENING}</p>{markup}<p>{CLOSING}</p>")


def select_all(article, xpath):
    return lxml.html.fragment_fromstring(article.html, "div").xpath(xpath)


def get_block_texts(article):
    blocks = select_all(article, "*[not(self::figure or self::aside or self::section)]")
    return [" ".join(block.text_content().split()) for block in blocks]


def get_note_texts(article):
    notes = select_all(article, "aside[@data-skip-tts and not(@data-block)]")
    return [" ".join(note.text_content().split()) for note in notes]


def extract_in_long_article(markup):
    return extract_content(BODY * 4 + markup + BODY * 4)


def list_inserted_blocks(markup):
    """Return the tag and the text of each block that `markup` adds to a long article."""
    blocks = select_all(extract_in_long_article(markup), "*[not(@data-block='related')]")
    entries = [(block.tag, " ".join(block.text_content().split())) for block in blocks]
    return [entry for entry in entries if entry[1] not in (OPENING, CLOSING)]

"""Joins the extracted pages of one article."""

from collections.abc import Sequence
from dataclasses import replace

import lxml.html

from earshot.extraction.blocks import Link, render_blocks
from earshot.extraction.document import iterate_links
from earshot.extraction.pipeline import ExtractedArticle
from earshot.extraction.related import build_related_box, deduplicate_links
from earshot.extraction.sanitizer import sanitize_html


def join_pages(pages: Sequence[ExtractedArticle]) -> ExtractedArticle:
    """Return `pages` as one article, with the first page's metadata and one related box.

    A block that an earlier page has too, such as the lead or its photo, is omitted.
    """
    fragments: list[str] = []
    links: list[Link] = []
    for page in pages:
        earlier_fragments = set(fragments)
        for element in lxml.html.fragment_fromstring(page.html, create_parent=True):
            fragment = lxml.html.tostring(element, encoding="unicode", with_tail=False)
            if element.get("data-block") == "related":
                links += iterate_links(element, "")
            elif element.tag == "hr" or fragment not in earlier_fragments:
                fragments.append(fragment)
    if related_links := deduplicate_links(links):
        fragments.append(render_blocks([build_related_box(related_links)]))
    return replace(
        pages[0],
        html=sanitize_html("\n".join(fragments)),
        related_count=len(related_links),
        next_page_url=pages[-1].next_page_url,
        is_preview=any(page.is_preview for page in pages),
    )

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
    """Return `pages` as one article, with the first page's metadata and one related box."""
    fragments: list[str] = []
    links: list[Link] = []
    for page in pages:
        page_fragments = []
        for element in lxml.html.fragment_fromstring(page.html, create_parent=True):
            if element.get("data-block") == "related":
                links += iterate_links(element, "")
            else:
                page_fragments.append(lxml.html.tostring(element, encoding="unicode").strip())
        new_fragments = _trim_repeated_edges(page_fragments, set(fragments))
        fragments += new_fragments
        # Pages that repeat the article differ only in their comments or in a list of teasers.
        next_page_url = page.next_page_url if new_fragments else None
    if related_links := deduplicate_links(links):
        fragments.append(render_blocks([build_related_box(related_links)]))
    return replace(
        pages[0],
        html=sanitize_html("\n".join(fragments)),
        related_count=len(related_links),
        next_page_url=next_page_url,
        is_preview=any(page.is_preview for page in pages),
    )


def _trim_repeated_edges(fragments: list[str], earlier_fragments: set[str]) -> list[str]:
    """Remove the blocks that surround every page, such as the lead and the author's biography."""
    indexes = [index for index, html in enumerate(fragments) if html not in earlier_fragments]
    return fragments[indexes[0] : indexes[-1] + 1] if indexes else []

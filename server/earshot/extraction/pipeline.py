"""The stages of extraction, in order."""

from dataclasses import dataclass
from datetime import datetime

from earshot.extraction.blocks import render_blocks
from earshot.extraction.conversion import convert_children
from earshot.extraction.document import limit_depth, parse_document, strip_non_content
from earshot.extraction.measurement import measure_document
from earshot.extraction.metadata import read_metadata
from earshot.extraction.pruning import prune_boilerplate
from earshot.extraction.sanitizer import sanitize_html
from earshot.extraction.scoring import find_content_root

MIN_ARTICLE_LENGTH = 40


class NoArticleError(Exception):
    """The page contains no article."""


@dataclass(frozen=True)
class ExtractedArticle:
    title: str
    html: str
    related_count: int
    author: str | None
    published_at: datetime | None
    language: str | None
    lead_image_url: str | None


def extract_article(html: str, url: str) -> ExtractedArticle:
    """Return the article in `html`, the page at `url`, or raise `NoArticleError`."""
    document = parse_document(html)
    metadata = read_metadata(document, url)
    strip_non_content(document)
    nodes = measure_document(document)
    root = find_content_root(nodes, metadata.headline)
    prune_boilerplate(root, nodes)
    limit_depth(root)
    blocks = convert_children(root, metadata.base_url)
    blocks = [block for block in blocks if not block.text or block.text != metadata.title]
    if sum(len(block.text) for block in blocks) < MIN_ARTICLE_LENGTH:
        raise NoArticleError(f"No article text found at url={url!r}")
    return ExtractedArticle(
        title=metadata.title,
        html=sanitize_html(render_blocks(blocks)),
        related_count=0,
        author=metadata.author,
        published_at=metadata.published_at,
        language=metadata.language,
        lead_image_url=metadata.lead_image_url,
    )

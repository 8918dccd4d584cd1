"""Decides whether the extracted blocks are the page's article."""

from itertools import accumulate

from earshot.extraction.blocks import Block
from earshot.extraction.measurement import Node
from earshot.extraction.metadata import Metadata
from earshot.extraction.text import measure_text
from earshot.extraction.text_patterns import ERROR_TITLE

MIN_SIZE_WITH_HEADLINE = 30
MIN_SIZE_WITHOUT_HEADLINE = 100
# Text of this size is an article, whatever its title and its container's class suggest.
CONCLUSIVE_SIZE = 600


def is_article(blocks: list[Block], root: Node, metadata: Metadata) -> bool:
    """Reject an index page, an error page and an interstitial."""
    if is_conclusive(blocks):
        return True
    size = measure_body(blocks)
    if ERROR_TITLE.match(metadata.title.lower()):
        return False
    if metadata.headline is None:
        return size >= MIN_SIZE_WITHOUT_HEADLINE and root.weight == 1
    return size >= MIN_SIZE_WITH_HEADLINE


def is_rendered_by_script(blocks: list[Block], metadata: Metadata) -> bool:
    """Match a page whose markup has at most a summary of the text that its metadata declares."""
    declares_article = measure_text(metadata.declared_body) >= 2 * CONCLUSIVE_SIZE
    return declares_article and not is_conclusive(blocks)


def is_conclusive(blocks: list[Block]) -> bool:
    sizes = accumulate(measure_body([block]) for block in blocks)
    return any(size >= CONCLUSIVE_SIZE for size in sizes)


def measure_body(blocks: list[Block]) -> float:
    return sum(block.unlinked_size for block in blocks if not block.is_heading)

"""Tells an article from an index page, an error page or an interstitial."""

from earshot.extraction.blocks import Block
from earshot.extraction.measurement import Node
from earshot.extraction.metadata import Metadata
from earshot.extraction.text_patterns import ERROR_TITLE

MIN_SIZE_WITH_HEADLINE = 30
MIN_SIZE_WITHOUT_HEADLINE = 100
# Text of this size is an article, whatever its title and its container's class suggest.
CONCLUSIVE_SIZE = 600


def is_article(blocks: list[Block], root: Node, metadata: Metadata) -> bool:
    size = sum(block.unlinked_size for block in blocks if not block.is_heading)
    if size >= CONCLUSIVE_SIZE:
        return True
    if ERROR_TITLE.match(metadata.title.lower()):
        return False
    if metadata.headline is None:
        return size >= MIN_SIZE_WITHOUT_HEADLINE and root.weight == 1
    return size >= MIN_SIZE_WITH_HEADLINE

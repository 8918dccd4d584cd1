"""Recognizes an article of which a paywall shows only the start."""

from earshot.extraction.blocks import Block
from earshot.extraction.metadata import Metadata
from earshot.extraction.validation import measure_body

# Many pages declare a paywall and still deliver the whole text.
MAX_PREVIEW_SIZE = 1500


def is_preview(blocks: list[Block], metadata: Metadata) -> bool:
    return metadata.declares_paywall and measure_body(blocks) <= MAX_PREVIEW_SIZE

"""Removes boilerplate elements from the article's container."""

from earshot.extraction.document import BLOCK_TAGS, Element, remove_element, remove_text
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.media import MediaIndex

# An element with more than this share of the prose is a wrapper, whatever its class says.
MAX_REMOVED_SHARE = 0.4
MAX_PHRASE_SIZE = 100
MIN_SENTENCE_SIZE = 40


def prune_boilerplate(root: Element, nodes: NodeIndex, media: MediaIndex) -> None:
    max_size = nodes[root].weighted_prose_size * MAX_REMOVED_SHARE
    pending = list(root)
    while pending:
        node = nodes[pending.pop()]
        # Syntax highlighters use class names such as `comment` and `meta`.
        if node.tag in ("pre", "code"):
            continue
        if node.weighted_prose_size > max_size or not _is_boilerplate(node):
            pending.extend(node.element)
        elif _holds_article_media(node, media):
            remove_text(node.element)
        else:
            media.pop(node.element, None)
            remove_element(node.element)


def _is_boilerplate(node: Node) -> bool:
    return node.tag == "form" or (node.role in BOILERPLATE_ROLES and not _is_part_of_text(node))


def _is_part_of_text(node: Node) -> bool:
    """Match a table cell or a phrase inside a sentence, such as a date or an author's name."""
    if node.role is Role.HIDDEN or not 0 < node.text_size <= MAX_PHRASE_SIZE:
        return False
    block = node
    while block.tag not in BLOCK_TAGS and block.parent:
        block = block.parent
    is_in_sentence = (
        block.own_text_size - max(block.own_link_size, node.text_size) >= MIN_SENTENCE_SIZE
    )
    return is_in_sentence or node.tag in ("td", "th")


def _holds_article_media(node: Node, media: MediaIndex) -> bool:
    """Lazy loaders hide images, and consent managers wrap embeds in their own notices."""
    blocks = filter(None, map(media.get, node.element.iter()))
    if node.tag in ("noscript", "img", "button"):
        return node.role in (Role.HIDDEN, Role.WIDGET) and any(blocks)
    return node.role in (Role.HIDDEN, Role.WIDGET, Role.TEASER) and any(
        block.has_caption or not block.is_image for block in blocks
    )

"""Keeps a quotation together with the name of its speaker."""

from earshot.extraction.document import HEADING_TAGS, Element, get_text
from earshot.extraction.embeds import POST_CLASS
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.text import has_sentence_end

MAX_ATTRIBUTION_SIZE = 120
# The tags and names of an attribution, such as `footer`, `figcaption` and `author`, imply these.
ATTRIBUTION_ROLES = (Role.CAPTION, Role.CHROME)


def join_attributions(root: Element, nodes: NodeIndex) -> None:
    """Make the box of each quotation and its attribution one `blockquote`."""
    for quote in [nodes[element] for element in root.iterdescendants("blockquote")]:
        box = _find_box(quote, nodes[root])
        if POST_CLASS.search(quote.element.get("class", "")) or box.has_tag("img"):
            continue
        quote.tag = quote.element.tag = "div"
        box.tag = box.element.tag = "blockquote"
        for element in box.element.iterdescendants():
            node = nodes[element]
            if node.role in ATTRIBUTION_ROLES and node.text_size <= MAX_ATTRIBUTION_SIZE:
                node.role = None


def _find_box(quote: Node, root: Node) -> Node:
    """Return the parent that adds only a caption or a name below `quote`, or else `quote`."""
    box = quote.find_wrapper(quote.text_size).parent
    if box is None or box.text_size >= root.text_size or box.tag not in ("div", "figure"):
        return quote
    if box.text_size > quote.text_size + MAX_ATTRIBUTION_SIZE or box.has_tag(*HEADING_TAGS):
        return quote
    box_text, quote_text = get_text(box.element), get_text(quote.element)
    has_comment = box.tag == "div" and has_sentence_end(box_text.removeprefix(quote_text))
    return box if box_text.startswith(quote_text) and not has_comment else quote

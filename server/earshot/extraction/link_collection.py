"""Collects the article links of a page's boxes and lists, before pruning removes them."""

from collections.abc import Iterable, Iterator
from itertools import islice, takewhile

from earshot.extraction.article_links import is_internal_article_link, remove_link_label
from earshot.extraction.blocks import Link
from earshot.extraction.document import Element, iterate_links
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata

BOX_ROLES = (Role.RELATED, Role.TEASER)
EXCLUDED_ROLES = (Role.COMMENTS, Role.PRODUCT)
# Outside a box, only its length marks a link as a headline.
MIN_UNBOXED_HEADLINE_SIZE = 35
# Lists around the article can be long, so only their first links are taken.
MAX_SURROUNDING_LINK_COUNT = 6


def collect_article_links(root: Element, nodes: NodeIndex, metadata: Metadata) -> list[Link]:
    """Return the article links outside the sentences of `root`, then those of related lists."""
    inner_boxes = (
        element
        for element in root.iterdescendants()
        if (node := nodes[element]).link_size
        and (node.role in BOX_ROLES or _is_unboxed_headline(node))
        and not _is_in_excluded_region(element, root, nodes)
    )
    marked_nodes = [node for node in nodes.values() if node.role and node.link_size]
    page_boxes = (node.element for node in marked_nodes if node.role is Role.RELATED)
    return [
        *_iterate_article_links(inner_boxes, metadata),
        *islice(_iterate_article_links(page_boxes, metadata), MAX_SURROUNDING_LINK_COUNT),
    ]


def _is_unboxed_headline(node: Node) -> bool:
    is_long_link = node.tag == "a" and node.link_size >= MIN_UNBOXED_HEADLINE_SIZE
    return is_long_link and not node.get_block().own_prose_size


def _is_in_excluded_region(element: Element, root: Element, nodes: NodeIndex) -> bool:
    ancestors = takewhile(lambda ancestor: ancestor is not root, element.iterancestors())
    return any(
        nodes[parent].role in EXCLUDED_ROLES or parent.tag == "table" for parent in ancestors
    )


def _iterate_article_links(boxes: Iterable[Element], metadata: Metadata) -> Iterator[Link]:
    visited_elements: set[Element] = set()
    for box in boxes:
        if box not in visited_elements:
            visited_elements.update(box.iter())
            links = map(remove_link_label, iterate_links(box, metadata.base_url))
            yield from (link for link in links if is_internal_article_link(link, metadata.url))

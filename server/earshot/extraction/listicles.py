"""Recognizes the cards that are an article's own items, although each links to another page."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable
from itertools import chain, islice

from earshot.extraction.document import HEADING_TAGS, get_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.outline import Part, find_series, get_style_key
from earshot.extraction.titles import MAX_TITLE_LENGTH

# A number among the first words of a title or of its second part.
ITEM_COUNT = re.compile(r"(?:^|[:–—-] )(?:[^\W\d]+ ){0,3}(\d\d?)[ :]")
ITEM_NUMBER = re.compile(r"#?(\d\d?)[.):] \D")
# As in "2. Tide mills" and "Step 2: Open the sluice".
ITEM_HEADING = re.compile(rf"(?:[^\W\d]+ )?{ITEM_NUMBER.pattern}")
# Below this share of the prose, a list of teasers matches a number in the title only by chance.
MIN_ITEM_SHARE = 0.25
MIN_TEASER_LINK_DENSITY = 0.5
MAX_EXCERPT_SIZE = 350
MAX_SIBLING_DISTANCE = 4
COMPARED_ELEMENT_COUNT = 3


def find_items(cards: list[Part]) -> set[Part]:
    """Return the `cards` that form a series, unless a name or a shared kicker marks a teaser."""
    series = find_series(cards)
    line_counts = Counter(_get_first_line(part.node) for part in series)

    def has_kicker(card: Node) -> bool:
        is_linked = card.link_density >= MIN_TEASER_LINK_DENSITY
        return is_linked and line_counts[_get_first_line(card)] > 1

    return {part for part in series if not (is_named_teaser(part.node) or has_kicker(part.node))}


def is_named_teaser(box: Node) -> bool:
    """The name is no signal without a link, because German pages also give it to the lead."""
    return any("teaser" in element.get("class", "").lower() for element in box.element.iter("div"))


def find_counted_items(cards: Iterable[Node], metadata: Metadata) -> set[Node]:
    """Return the `cards` of one style that are numbered, or counted as in "8 mills to visit"."""
    groups = defaultdict(list)
    for card in cards:
        groups[get_style_key(card.element)].append(card)
    return {card for group in groups.values() if _is_counted(group, metadata) for card in group}


def keep_product_items(marked_nodes: list[Node], metadata: Metadata) -> None:
    """Keep the products of a buying guide as text, because a product card has no description."""
    products = (node for node in marked_nodes if node.role is Role.PRODUCT and node.prose_size)
    for product in find_counted_items(products, metadata):
        product.role = None


def is_short_item(box: Node, nodes: NodeIndex) -> bool:
    """Match a box with the markup of siblings that have too much prose for teasers."""
    if is_named_teaser(box):
        return False
    siblings = chain(
        islice(box.element.itersiblings(preceding=True), MAX_SIBLING_DISTANCE),
        islice(box.element.itersiblings(), MAX_SIBLING_DISTANCE),
    )
    items = (
        item
        for sibling in siblings
        if (item := nodes[sibling]).prose_size > max(box.prose_size, MAX_EXCERPT_SIZE)
    )
    return _list_leading_styles(box) in map(_list_leading_styles, items)


def has_item_count(title: str, item_count: int) -> bool:
    return item_count > 1 and str(item_count) in ITEM_COUNT.findall(title, 0, MAX_TITLE_LENGTH)


def is_numbered_item(card: Node) -> bool:
    heading = next(card.element.iter(*HEADING_TAGS), None)
    return (
        heading is not None
        and card.tag != "figure"
        and ITEM_HEADING.match(get_text(heading)) is not None
    )


def _get_first_line(card: Node) -> str:
    return next(filter(None, map(str.strip, card.element.itertext())), "")


def _is_counted(cards: list[Node], metadata: Metadata) -> bool:
    if not (has_item_count(metadata.title, len(cards)) or all(map(is_numbered_item, cards))):
        return False
    ancestors = cards[0].iterate_ancestors()
    scope = next((node for node in ancestors if node.element in metadata.headline_path), None)
    prose_size = sum(card.prose_size for card in cards)
    return scope is not None and prose_size >= scope.prose_size * MIN_ITEM_SHARE


def _list_leading_styles(box: Node) -> list[tuple[str, ...]]:
    return list(map(get_style_key, islice(box.element.iter(), COMPARED_ELEMENT_COUNT)))

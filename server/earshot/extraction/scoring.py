"""Scores each element by how likely it is to be the article's container."""

from earshot.extraction.document import BLOCK_TAGS, HEADING_TAGS, Element
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata

BOILERPLATE_WEIGHT = 0.15
ROLE_WEIGHTS: dict[Role | None, float] = {
    **dict.fromkeys((*BOILERPLATE_ROLES, Role.CAPTION), BOILERPLATE_WEIGHT),
    Role.COMMENTS: 0.04,
}
# A node with this share of its region's text is the same region, so the two roles count once.
SAME_REGION_SHARE = 0.7
BEFORE_HEADLINE_WEIGHT = 0.3
# The amount of prose after the headline at which further prose counts half.
HALF_WEIGHT_DISTANCE = 2000
ANCESTOR_DECAY = 0.7
# These structure an article's text, so none of them is its container.
TEXT_TAGS = {
    *("p", *HEADING_TAGS, "blockquote", "pre"),
    *("ul", "ol", "li", "dl", "dt", "dd", "table", "tbody", "tr"),
}


def score_nodes(nodes: NodeIndex, metadata: Metadata) -> None:
    """Set the weight, the weighted sizes and the score of each of `nodes`."""
    text_nodes = [
        node
        for node in nodes.values()
        if node.prose_size or (node.text_size and node.tag in BLOCK_TAGS)
    ]
    _weigh_by_role(text_nodes)
    _score_by_position(text_nodes, metadata.headline)
    _propagate_scores(text_nodes)


def _weigh_by_role(nodes: list[Node]) -> None:
    for node in nodes:
        if parent := node.parent:
            node.weight, node.region_size = parent.weight, parent.region_size
            if node.role or node.tag == "a":
                _apply_role_weight(node)


def _apply_role_weight(node: Node) -> None:
    factor = BOILERPLATE_WEIGHT if node.tag == "a" else ROLE_WEIGHTS.get(node.role)
    if factor is not None:
        is_same_region = node.text_size >= node.region_size * SAME_REGION_SHARE
        node.weight = min(node.weight, factor) if is_same_region else node.weight * factor
        node.region_size = node.text_size


def _score_by_position(nodes: list[Node], headline: Element | None) -> None:
    is_after_headline = False
    distance = 0.0
    for node in nodes:
        if node.element is headline:
            is_after_headline = True
        elif node.own_text_size:
            weight = node.weight * (1 if is_after_headline else BEFORE_HEADLINE_WEIGHT)
            node.weighted_text_size = node.own_text_size * weight
            node.weighted_prose_size = node.own_prose_size * weight
            node.score = node.weighted_prose_size / (1 + distance / HALF_WEIGHT_DISTANCE)
            distance += node.weighted_prose_size if is_after_headline else 0


def _propagate_scores(nodes: list[Node]) -> None:
    for node in reversed(nodes):
        if parent := node.parent:
            is_transparent = node.tag in TEXT_TAGS or node.text_size == parent.text_size
            parent.score += node.score * (1 if is_transparent else ANCESTOR_DECAY)
            parent.weighted_prose_size += node.weighted_prose_size
            parent.weighted_text_size += node.weighted_text_size

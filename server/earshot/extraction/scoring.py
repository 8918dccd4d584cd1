"""Finds the element that contains the article."""

from collections import defaultdict

from earshot.extraction.document import Element
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.roles import BOILERPLATE_ROLES

BOILERPLATE_WEIGHT = 0.15
LABEL_SIZE = 25
ANCESTOR_DECAY = 0.7
BODY_BONUS = 1.5


def find_content_root(nodes: NodeIndex, headline: Element | None) -> Element:
    wrappers = set() if headline is None else set(headline.iterancestors())
    weights: dict[Node | None, float] = {None: 1.0}
    for node in nodes.values():
        weight = weights[node.parent]
        if node.tag == "a" or (node.role in BOILERPLATE_ROLES and node.element not in wrappers):
            weight *= BOILERPLATE_WEIGHT
        weights[node] = weight
    scores: dict[Node, float] = defaultdict(float)
    for node in reversed(nodes.values()):
        if not node.text_size or not node.parent:
            continue
        prose = max(0, node.own_text_size - node.own_link_size - LABEL_SIZE) * weights[node]
        scores[node.parent] += scores[node] * ANCESTOR_DECAY + prose * (
            1 if node.tag == "p" else ANCESTOR_DECAY
        )
        if node.tag != "p":
            scores[node] += prose
    best = max(
        scores,
        key=lambda node: scores[node] * (BODY_BONUS if node.role is Role.BODY else 1),
        default=next(iter(nodes.values())),
    )
    return best.element

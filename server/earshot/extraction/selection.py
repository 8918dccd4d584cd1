"""Selects the element that contains the article."""

from itertools import chain, islice

from earshot.extraction.document import Element, get_text
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.opening import MIN_LEAD_SIZE, move_opening_elements
from earshot.extraction.scoring import TEXT_TAGS

BODY_BONUS = 1.5
OWN_ARTICLE_BONUS = 2
# The prose that an ancestor must add, as a share of the prose already selected.
MIN_GAIN_SHARE = 0.3
MIN_GAIN_SHARE_ABOVE_HEADLINE = 1.0
MIN_GAIN_DENSITY = 0.3
MAX_OPENING_DISTANCE = 5


def select_content(nodes: NodeIndex, metadata: Metadata) -> Element:
    """Return the container of the article in the scored `nodes`."""
    own_elements = set(() if metadata.article is None else metadata.article.iter())

    def get_final_score(node: Node) -> float:
        bonus = OWN_ARTICLE_BONUS if node.element in own_elements else 1
        return node.score * bonus * (BODY_BONUS if node.role is Role.BODY else 1)

    candidates = (
        node for node in reversed(nodes.values()) if node.score and node.tag not in TEXT_TAGS
    )
    best_node = max(candidates, key=get_final_score, default=next(iter(nodes.values())))
    body = _expand_to_split_body(best_node, metadata)
    root = (_expand_to_live_blog(body, metadata) if metadata.is_live_blog else body).element
    move_opening_elements(root, nodes, metadata)
    return root


def _expand_to_split_body(body: Node, metadata: Metadata) -> Node:
    """Ascend from `body` to each ancestor that adds substantial prose and little else."""
    branch, min_share = body, MIN_GAIN_SHARE
    while (
        (ancestor := branch.parent)
        and branch.tag != "main"
        and branch.element is not metadata.article
    ):
        has_headline = branch.element in metadata.headline_path
        if has_headline and metadata.article is None:
            min_share = MIN_GAIN_SHARE_ABOVE_HEADLINE
        prose_gain = ancestor.weighted_prose_size - body.weighted_prose_size
        text_gain = ancestor.weighted_text_size - body.weighted_text_size
        if prose_gain > text_gain * MIN_GAIN_DENSITY and (
            prose_gain > body.weighted_prose_size * min_share
            or (
                not has_headline and (_has_continuation(branch, body) or _has_opening(branch, body))
            )
        ):
            body = ancestor
        branch = ancestor
    return body


def _expand_to_live_blog(body: Node, metadata: Metadata) -> Node:
    """Return the container of both the summary, which follows the headline, and the entries."""
    path = (body, *body.iterate_ancestors())
    containers = [node for node in path if node.element in metadata.headline_path]
    landmarks = (node for node in containers if node.tag in ("article", "main"))
    return next(chain(landmarks, containers), body)


def _has_continuation(branch: Node, body: Node) -> bool:
    """Match a `branch` whose sibling has paragraphs in an element with the class of `body`."""
    class_name = body.element.get("class")
    siblings = chain(branch.element.itersiblings(preceding=True), branch.element.itersiblings())
    return bool(class_name) and any(
        element.get("class") == class_name and element.find(".//p") is not None
        for sibling in siblings
        for element in sibling.iter()
    )


def _has_opening(branch: Node, body: Node) -> bool:
    """Match a `branch` below a paragraph whose container has the class of those in `body`."""
    class_names = {
        paragraph.getparent().get("class")
        for sibling in islice(branch.element.itersiblings(preceding=True), MAX_OPENING_DISTANCE)
        for paragraph in sibling.iterdescendants("p")
        if len(get_text(paragraph)) >= MIN_LEAD_SIZE
    } - {None, ""}
    body_class_names = (paragraph.getparent().get("class") for paragraph in body.element.iter("p"))
    return bool(class_names) and not class_names.isdisjoint(body_class_names)

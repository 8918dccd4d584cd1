"""Selects the element that contains the article."""

from itertools import dropwhile, takewhile

from earshot.extraction.document import HEADING_TAGS, Element, get_text, limit_depth
from earshot.extraction.markup_patterns import Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.scoring import TEXT_TAGS
from earshot.extraction.text import has_sentence_end

BODY_BONUS = 1.5
# The prose that an ancestor must add, as a share of the prose already selected.
MIN_GAIN_SHARE = 0.3
MIN_GAIN_SHARE_ABOVE_HEADLINE = 1.0
MIN_GAIN_DENSITY = 0.5
CONTINUATION_XPATH = (
    "(preceding-sibling::* | following-sibling::*)/descendant-or-self::*[@class = $name][p]"
)
# A shorter text is a subtitle, which restates the headline.
MIN_LEAD_SIZE = 130
MAX_LEAD_COUNT = 2


def select_content(nodes: NodeIndex, metadata: Metadata) -> Element:
    """Return the container of the article in the scored `nodes`, with its lead moved inside."""
    candidates = (
        node for node in reversed(nodes.values()) if node.score and node.tag not in TEXT_TAGS
    )
    best_node = max(candidates, key=_get_final_score, default=next(iter(nodes.values())))
    root = _expand_to_split_body(best_node, metadata.headline_path).element
    _move_leads(root, nodes, metadata.headline)
    limit_depth(root)
    return root


def _get_final_score(node: Node) -> float:
    return node.score * BODY_BONUS if node.role is Role.BODY else node.score


def _expand_to_split_body(body: Node, headline_path: frozenset[Element]) -> Node:
    """Ascend from `body` to each ancestor that adds substantial prose and little else."""
    branch, min_share = body, MIN_GAIN_SHARE
    while (ancestor := branch.parent) and branch.tag != "main":
        if branch.element in headline_path:
            if branch.tag == "article":
                break
            min_share = MIN_GAIN_SHARE_ABOVE_HEADLINE
        prose_gain = ancestor.weighted_prose_size - body.weighted_prose_size
        text_gain = ancestor.weighted_text_size - body.weighted_text_size
        if prose_gain > text_gain * MIN_GAIN_DENSITY and (
            prose_gain > body.weighted_prose_size * min_share
            or (branch.element not in headline_path and _has_continuation(branch, body))
        ):
            body = ancestor
        branch = ancestor
    return body


def _has_continuation(branch: Node, body: Node) -> bool:
    """Tell whether a sibling of `branch` holds paragraphs in an element of the class of `body`."""
    class_name = body.element.get("class")
    return bool(class_name and branch.element.xpath(CONTINUATION_XPATH, name=class_name))


def _move_leads(root: Element, nodes: NodeIndex, headline: Element | None) -> None:
    """Move the paragraphs between `headline` and `root` to the start of `root`."""
    preceding_nodes = takewhile(lambda node: node.element is not root, nodes.values())
    excluded_elements = {headline, *root.iterancestors()}
    leads = [
        node.element
        for node in dropwhile(lambda node: node.element is not headline, preceding_nodes)
        if node.element not in excluded_elements and _is_lead(node)
    ]
    if len(leads) <= MAX_LEAD_COUNT:
        for lead in reversed(leads):
            lead.tag = "p"
            lead.tail, root.text = root.text, None
            root.insert(0, lead)


def _is_lead(node: Node) -> bool:
    is_paragraph = node.own_prose_size >= MIN_LEAD_SIZE and node.tag not in HEADING_TAGS
    return is_paragraph and node.weight == 1 and has_sentence_end(get_text(node.element))

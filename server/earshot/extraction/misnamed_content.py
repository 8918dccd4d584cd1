"""Keeps the parts of an article whose tag, class or id only suggests boilerplate."""

from earshot.extraction.document import HEADING_TAGS, get_text
from earshot.extraction.fact_boxes import MIN_FACT_BOX_SIZE
from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, TAG_ROLES, TOPIC_NAME, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.roles import list_role_names
from earshot.extraction.text import QUOTATION, has_sentence_end

DOUBTFUL_ROLES = (Role.CHROME, Role.NOTE, Role.RELATED, Role.TEASER, Role.WIDGET)
MAX_LINK_DENSITY = 0.2
MIN_SECTION_SIZE = 100


def keep_misnamed_content(nodes: NodeIndex, marked_nodes: list[Node]) -> None:
    for box in marked_nodes:
        if box.text_size and box.role in DOUBTFUL_ROLES and _is_content(box, nodes):
            box.role = None


def _is_content(box: Node, nodes: NodeIndex) -> bool:
    if _holds_code(box, nodes):
        return True
    if not box.prose_size or box.link_density > MAX_LINK_DENSITY or box.has_tag("form", "button"):
        return False
    previous_node = nodes.get(box.find_wrapper(box.text_size).element.getprevious())
    if not previous_node or not previous_node.prose_size:
        return False
    return _is_announced(box, previous_node) or _is_section(box) or _is_callout(box, previous_node)


def _holds_code(box: Node, nodes: NodeIndex) -> bool:
    code = next(box.element.iter("pre"), None)
    return code is not None and nodes[code].prose_size == box.prose_size


def _is_announced(box: Node, previous_node: Node) -> bool:
    """Match a quotation or an unlinked paragraph below a colon, but not a promotion there."""
    is_text = box.has_tag("blockquote") or (box.tag == "p" and not box.link_size)
    return is_text and previous_node.tag == "p" and get_text(previous_node.element).endswith(":")


def _is_section(box: Node) -> bool:
    """Match a titled text that is named after its topic, as `<section id="privacy">` is."""
    heading = next(box.element.iter(*HEADING_TAGS), None)
    if heading is None or box.tag in TAG_ROLES or box.prose_size < MIN_SECTION_SIZE:
        return False
    title = get_text(heading).lower()
    topics = [TOPIC_NAME.search(name.lower()) for name in list_role_names(box.element, box.role)]
    return bool(topics) and all(topic and topic[0] in title for topic in topics)


def _is_callout(box: Node, previous_node: Node) -> bool:
    """Match a tip or a warning in an `aside`, but not a pull quote or a caption."""
    if (
        box.tag != "aside"
        or box.prose_size >= MIN_FACT_BOX_SIZE
        or previous_node.role in BOILERPLATE_ROLES
    ):
        return False
    is_named = any(list_role_names(box.element, role) for role in (box.role, Role.QUOTE, Role.NOTE))
    if is_named or box.link_size or box.has_tag("blockquote", "img"):
        return False
    text = get_text(box.element)
    return has_sentence_end(text) and not QUOTATION.match(text)

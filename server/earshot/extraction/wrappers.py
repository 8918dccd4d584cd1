"""Clears the boilerplate role of elements that hold the article, whatever their names suggest."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from itertools import chain, dropwhile, islice

from earshot.extraction.markup_patterns import BOILERPLATE_ROLES, TAG_ROLES, Role
from earshot.extraction.measurement import Node, NodeIndex
from earshot.extraction.metadata import Metadata
from earshot.extraction.roles import list_role_names

# Comments, related articles and hidden copies can outweigh an article. Other boilerplate cannot.
LONG_BOILERPLATE_ROLES = (Role.COMMENTS, Role.RELATED, Role.HIDDEN)
# A name that covers more of the prose, in any number of elements, belongs to the page's layout.
MAX_BOILERPLATE_SHARE = 0.4
MAX_BOILERPLATE_SIZE = 1000
MAX_BOILERPLATE_SHARE_OF_SHORT_ARTICLE = 0.75
MAX_LEAD_SIZE = 300
MAX_LINK_DENSITY = 0.25
# The number of paragraphs that are examined, which bounds the work on a deeply nested page.
SAMPLE_COUNT = 1000


def clear_wrapper_roles(nodes: NodeIndex, metadata: Metadata) -> set[str]:
    """Return the names that imply a role elsewhere, but belong to this page's layout."""
    if metadata.headline is None:
        return set()
    headline = nodes[metadata.headline]
    for node in (headline, *headline.iterate_ancestors()):
        if node.role in (Role.CAPTION, *BOILERPLATE_ROLES):
            node.role = None
    sections = _find_body_sections(headline, nodes)
    for node in chain.from_iterable(sections.values()):
        node.role = None
    return set(sections)


def _find_body_sections(headline: Node, nodes: NodeIndex) -> dict[str, set[Node]]:
    """Return the nodes of each name that dominates the prose after `headline`."""
    scope = _find_scope(headline)
    sections: dict[str, set[Node]] = defaultdict(set)
    sizes: Counter[str] = Counter()
    total_size = unmarked_size = 0
    for size, marked_nodes in islice(_iterate_paragraphs(scope, headline, nodes), SAMPLE_COUNT):
        total_size += size
        unmarked_size += 0 if marked_nodes else size
        # Outside an `article`, a name that first occurs after the body has begun is a sidebar's.
        accepts_new_names = scope.tag == "article" or unmarked_size <= MAX_LEAD_SIZE
        for name, named_nodes in _group_by_name(marked_nodes).items():
            if accepts_new_names or name in sizes:
                sections[name].update(named_nodes)
                sizes[name] += size
    max_size = max(total_size * MAX_BOILERPLATE_SHARE, MAX_BOILERPLATE_SIZE)
    if scope.tag == "article":
        max_size = min(max_size, total_size * MAX_BOILERPLATE_SHARE_OF_SHORT_ARTICLE)
    return {name: sections[name] for name, size in sizes.items() if size > max_size}


def _find_scope(headline: Node) -> Node:
    """Return the nearest landmark that holds more than the article's header, or else the page."""
    ancestors = list(headline.iterate_ancestors())
    landmarks = (node for node in ancestors if node.tag in ("article", "main"))
    return next((node for node in landmarks if node.prose_size > MAX_LEAD_SIZE), ancestors[-1])


def _iterate_paragraphs(
    scope: Node, headline: Node, nodes: NodeIndex
) -> Iterator[tuple[int, list[Node]]]:
    """Yield the prose size of each possible body paragraph, and the boilerplate around it."""
    marked_paths: dict[Node, list[Node]] = {}
    for element in dropwhile(lambda other: other is not headline.element, scope.element.iter()):
        paragraph = nodes[element]
        if paragraph.own_prose_size:
            marked_nodes = _list_marked_nodes(paragraph, marked_paths)
            if not any(map(_has_certain_role, marked_nodes)):
                yield paragraph.own_prose_size, marked_nodes


def _list_marked_nodes(node: Node, cache: dict[Node, list[Node]]) -> list[Node]:
    """Return those of `node` and its ancestors that have a boilerplate role."""
    if node not in cache:
        ancestors = _list_marked_nodes(node.parent, cache) if node.parent else []
        cache[node] = [node, *ancestors] if node.role in BOILERPLATE_ROLES else ancestors
    return cache[node]


def _has_certain_role(node: Node) -> bool:
    return node.role in LONG_BOILERPLATE_ROLES or node.tag in TAG_ROLES


def _group_by_name(marked_nodes: list[Node]) -> dict[str, list[Node]]:
    groups = defaultdict(list)
    for node in marked_nodes:
        if node.link_density < MAX_LINK_DENSITY:
            for name in list_role_names(node.element, node.role):
                groups[name].append(node)
    return groups

"""The article's block model and its HTML serialization."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from html import escape
from typing import NamedTuple

VOID_TAGS = {"hr", "img"}


class Link(NamedTuple):
    text: str
    url: str


@dataclass(frozen=True, slots=True)
class Block:
    """One output element. `text` and `links` cover its prose, so they are empty for media."""

    tag: str
    inner_html: str = ""
    text: str = ""
    links: tuple[Link, ...] = ()
    attributes: Mapping[str, str | None] = field(default_factory=dict)

    @property
    def is_heading(self) -> bool:
        return self.tag in ("h2", "h3", "h4")

    @property
    def is_image(self) -> bool:
        return self.tag == "figure" and not self.attributes

    @property
    def link_density(self) -> float:
        return sum(len(link.text) for link in self.links) / max(len(self.text), 1)


def wrap_blocks(
    tag: str, children: list[Block], attributes: Mapping[str, str | None] | None = None
) -> Block:
    text = " ".join(child.text for child in children if child.text)
    links = tuple(link for child in children for link in child.links)
    return Block(tag, render_blocks(children), text, links, attributes or {})


def render_blocks(blocks: Iterable[Block]) -> str:
    return "\n".join(render_tag(block.tag, block.inner_html, block.attributes) for block in blocks)


def render_tag(tag: str, inner_html: str, attributes: Mapping[str, str | None]) -> str:
    """Serialize one element, omitting the `attributes` whose value is None."""
    pairs = (f' {name}="{escape(text)}"' for name, text in attributes.items() if text is not None)
    start_tag = f"<{tag}{''.join(pairs)}>"
    return start_tag if tag in VOID_TAGS else f"{start_tag}{inner_html}</{tag}>"

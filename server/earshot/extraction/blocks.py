"""The article's block model and its HTML serialization."""

import re
from collections.abc import Iterable, Iterator, Mapping
from html import escape
from itertools import groupby
from types import MappingProxyType
from typing import NamedTuple

from earshot.extraction.text import measure_text

ITALIC_TEXT_OR_TAG = re.compile(r"<em>.*?</em>|<[^>]*>")
EMPHASIZED_TEXT_OR_TAG = re.compile(r"<(em|strong)>.*?</\1>|<[^>]*>")
NO_ATTRIBUTES: Mapping[str, str | None] = MappingProxyType({})
NOTE_ATTRIBUTE = "data-skip-tts"
VOID_TAGS = {"hr", "img"}


class Link(NamedTuple):
    text: str
    url: str


class Block(NamedTuple):
    """One output element. `text` and `links` cover its prose: media and notes have none."""

    tag: str
    inner_html: str = ""
    text: str = ""
    links: tuple[Link, ...] = ()
    attributes: Mapping[str, str | None] = NO_ATTRIBUTES
    # Equal for all copies and sizes of one image, player or embed.
    media_key: str | None = None
    # The class of the `div` or `section` that holds a paragraph in place of a `p` element.
    container_class: str = ""

    @property
    def has_caption(self) -> bool:
        return self.inner_html.endswith("</figcaption>")

    @property
    def is_heading(self) -> bool:
        return self.tag in ("h2", "h3", "h4")

    @property
    def is_italic(self) -> bool:
        html = self.inner_html
        return "<em>" in html and not re.search(r"\w", ITALIC_TEXT_OR_TAG.sub("", html))

    @property
    def is_emphasized(self) -> bool:
        html = self.inner_html
        return html.startswith("<") and not re.search(r"\w", EMPHASIZED_TEXT_OR_TAG.sub("", html))

    @property
    def is_spoken(self) -> bool:
        return bool(self.text) and self.tag not in ("pre", "table")

    @property
    def is_note(self) -> bool:
        return self.tag == "aside"

    @property
    def is_media(self) -> bool:
        return self.tag in ("figure", "video", "audio", "section")

    @property
    def is_image(self) -> bool:
        return self.tag == "figure" and not self.attributes

    @property
    def link_density(self) -> float:
        return sum(len(link.text) for link in self.links) / len(self.text) if self.links else 0

    @property
    def unlinked_size(self) -> float:
        return measure_text(self.text) * (1 - self.link_density)


def has_only_text(blocks: list[Block]) -> bool:
    return bool(blocks) and all(block.text for block in blocks)


def wrap_blocks(
    tag: str, children: list[Block], attributes: Mapping[str, str | None] = NO_ATTRIBUTES
) -> Block:
    text = " ".join(child.text for child in children if child.text)
    links = tuple(link for child in children for link in child.links)
    return Block(tag, render_blocks(children), text, links, attributes)


def wrap_inline(
    tag: str, children: list[Block], attributes: Mapping[str, str | None] = NO_ATTRIBUTES
) -> Block:
    """Wrap `children` as a list item or table cell, whose first paragraph needs no `p` tag."""
    block = wrap_blocks(tag, children, attributes)
    if not children or children[0].tag != "p":
        return block
    html = f"{children[0].inner_html}\n{render_blocks(children[1:])}"
    return block._replace(inner_html=html.rstrip())


def build_note(blocks: list[Block]) -> Block:
    """Wrap `blocks` as text that is shown but not spoken."""
    return Block("aside", render_blocks(blocks), attributes={NOTE_ATTRIBUTE: ""})


def wrap_text_as_notes(blocks: list[Block]) -> Iterator[Block]:
    for is_text, group in groupby(blocks, key=lambda block: block.is_spoken):
        run = list(group)
        yield from [build_note(run)] if is_text else run


def render_link(link: Link) -> str:
    return render_tag("a", escape(link.text), {"href": link.url})


def render_blocks(blocks: Iterable[Block]) -> str:
    return "\n".join(render_tag(block.tag, block.inner_html, block.attributes) for block in blocks)


def render_tag(tag: str, inner_html: str, attributes: Mapping[str, str | None]) -> str:
    """Serialize one element, omitting the `attributes` whose value is None."""
    if not attributes and inner_html:
        return f"<{tag}>{inner_html}</{tag}>"
    pairs = (f' {name}="{escape(text)}"' for name, text in attributes.items() if text is not None)
    start_tag = f"<{tag}{''.join(pairs)}>"
    return start_tag if tag in VOID_TAGS else f"{start_tag}{inner_html}</{tag}>"

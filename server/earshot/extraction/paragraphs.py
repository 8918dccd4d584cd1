"""Assembles styled text runs into paragraphs and headings."""

import re
from collections.abc import Iterator
from html import escape
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple

from earshot.extraction.blocks import Block, Link
from earshot.extraction.document import Element
from earshot.extraction.text import collapse_whitespace
from earshot.extraction.urls import resolve_url

STYLE_TAGS = {
    **{tag: tag for tag in ("strong", "em", "code", "sub", "sup", "del")},
    **{"b": "strong", "i": "em", "s": "del", "strike": "del"},
    **dict.fromkeys(("kbd", "samp", "tt"), "code"),
}
# The styles that a word processor gives to a `span`. Each group is named after the equivalent tag.
SPAN_STYLE = re.compile(
    r"(?P<strong>font-weight: ?(?:bold|[7-9]00)|^strong$)|(?P<em>font-style: ?italic)"
    r"|(?P<del>decoration(?:-line)?: ?line-through)"
)
INVISIBLE_CHARACTERS = " \u200b\u200c\u200d\u2060\ufeff"
# The end of one word and the start of another, with `|` at the boundary of their elements.
JOINED_WORDS = re.compile(
    r"[a-zß-ÿ]{2}(?:[.,:!?]?\|[A-ZÀ-Þ][\w ’]|:?\|\d)|(?:\d[.:]?|[A-Z]{2}:?)\|[A-ZÀ-Þ][a-zß-ÿ]{2}"
    r"|[A-Z]{2}\|(?:19|20)\d"
)
UNSPACED_TAGS = {"code", "sub", "sup"}


class TextStyle(NamedTuple):
    tags: tuple[str, ...] = ()
    url: str | None = None


class TextRun(NamedTuple):
    text: str
    style: TextStyle


PLAIN_STYLE = TextStyle()
LINE_BREAK = TextRun(" ", TextStyle(("br",)))
SPACE = TextRun(" ", PLAIN_STYLE)


def extend_style(style: TextStyle, element: Element, base_url: str) -> TextStyle:
    """Return the style of the text inside the inline `element`, whose parent has `style`."""
    if element.tag == "a":
        return TextStyle(style.tags, resolve_url(element.get("href"), base_url))
    if element.tag == "span":
        declaration = SPAN_STYLE.search(element.get("style") or element.get("class", ""))
        tag = declaration.lastgroup if declaration else None
    else:
        tag = STYLE_TAGS.get(element.tag)
    return TextStyle((*style.tags, tag), style.url) if tag and tag not in style.tags else style


def needs_space(previous: TextRun, run: TextRun) -> bool:
    """Match the runs of `<b>Kicker</b><span>Title</span>`, which only CSS separates."""
    if not (run.text[0].isupper() or run.text[0].isdigit()) or previous.text[-1].isspace():
        return False
    is_joined = JOINED_WORDS.search(f"{previous.text[-4:]}|{run.text[:3]}") is not None
    return is_joined and UNSPACED_TAGS.isdisjoint(previous.style.tags + run.style.tags)


def build_paragraphs(tag: str, runs: list[TextRun], container_class: str) -> Iterator[Block]:
    """Yield `runs` as `tag` blocks, starting a new block after each blank line."""
    run_groups = _split_at_blank_lines(runs) if LINE_BREAK in runs else [runs]
    for paragraph_runs in run_groups:
        text = _join_text(paragraph_runs)
        if text.strip(INVISIBLE_CHARACTERS):
            html, links = _render_runs(paragraph_runs, text)
            yield Block(tag, html, text, links, container_class=container_class)


def _split_at_blank_lines(runs: list[TextRun]) -> Iterator[list[TextRun]]:
    paragraph_runs: list[TextRun] = []
    break_count = 0
    for run in runs:
        if run is LINE_BREAK:
            break_count += 1
        elif not (break_count and run.text.isspace()):
            if break_count > 1:
                yield paragraph_runs
                paragraph_runs = []
            paragraph_runs += [LINE_BREAK, run] if break_count and paragraph_runs else [run]
            break_count = 0
    yield paragraph_runs


def _render_runs(runs: list[TextRun], text: str) -> tuple[str, tuple[Link, ...]]:
    """Return the HTML and the links of `runs`, whose joined text is `text`."""
    if all(run.style is PLAIN_STYLE for run in runs):
        return escape(text, quote=False), ()
    fragments, links = [], []
    for url, group in groupby(runs, key=attrgetter("style.url")):
        group_runs = list(group)
        fragment = "".join(map(_render_run, group_runs))
        if url and (link_text := _join_text(group_runs)):
            links.append(Link(link_text, url))
            fragment = f'<a href="{escape(url)}">{fragment}</a>'
        fragments.append(fragment)
    return collapse_whitespace("".join(fragments)), tuple(links)


def _join_text(runs: list[TextRun]) -> str:
    return collapse_whitespace("".join([run.text for run in runs]))


def _render_run(run: TextRun) -> str:
    if run is LINE_BREAK:
        return "<br> "
    html = escape(run.text, quote=False)
    if html.isspace():
        return html
    for tag in reversed(run.style.tags):
        html = f"<{tag}>{html}</{tag}>"
    return html

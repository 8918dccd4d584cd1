"""Assembles styled text runs into paragraphs and headings."""

from html import escape
from itertools import groupby
from typing import NamedTuple

from earshot.extraction.blocks import Block, Link, render_tag, wrap_blocks
from earshot.extraction.text import collapse_whitespace

INVISIBLE_CHARACTERS = " \u200b\u200c\u200d\u2060\ufeff"


class TextStyle(NamedTuple):
    tags: tuple[str, ...] = ()
    url: str | None = None


class TextRun(NamedTuple):
    text: str
    style: TextStyle


LINE_BREAK = TextRun("", TextStyle())


def build_paragraphs(tag: str, runs: list[TextRun]) -> list[Block]:
    """Return `runs` as `tag` blocks, starting a new block after each blank line."""
    if not any(run.text.strip() for run in runs):
        return []
    lines = [_build_line(tag, line_runs) for line_runs in _split_lines(runs)]
    groups = groupby(lines, key=lambda line: bool(line.text.strip(INVISIBLE_CHARACTERS)))
    return [_join_lines(list(group)) for has_text, group in groups if has_text]


def _split_lines(runs: list[TextRun]) -> list[list[TextRun]]:
    lines: list[list[TextRun]] = [[]]
    for run in runs:
        if run is LINE_BREAK:
            lines.append([])
        else:
            lines[-1].append(run)
    return lines


def _build_line(tag: str, runs: list[TextRun]) -> Block:
    fragments, links = [], []
    for url, group in groupby(runs, key=lambda run: run.style.url):
        group_runs = list(group)
        fragment = _render_runs(group_runs)
        if url and (link_text := _join_text(group_runs)):
            links.append(Link(link_text, url))
            fragment = render_tag("a", fragment, {"href": url})
        fragments.append(fragment)
    return Block(tag, collapse_whitespace("".join(fragments)), _join_text(runs), tuple(links))


def _join_lines(lines: list[Block]) -> Block:
    if len(lines) == 1:
        return lines[0]
    html = "<br>\n".join(line.inner_html for line in lines)
    return wrap_blocks(lines[0].tag, lines)._replace(inner_html=html)


def _join_text(runs: list[TextRun]) -> str:
    return collapse_whitespace("".join([run.text for run in runs]))


def _render_runs(runs: list[TextRun]) -> str:
    fragments = []
    for tags, group in groupby(runs, key=lambda run: run.style.tags):
        fragment = escape("".join([run.text for run in group]), quote=False)
        if not fragment.isspace():
            for tag in reversed(tags):
                fragment = f"<{tag}>{fragment}</{tag}>"
        fragments.append(fragment)
    return "".join(fragments)

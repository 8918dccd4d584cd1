from typing import Literal

from stand_in.content_files import ContentModel, DatedContent, load_content_directory


def parse_seconds(timestamp: str) -> int:
    """Convert `timestamp`, written as S, M:S or H:M:S, to seconds."""
    parts = reversed(timestamp.split(":"))
    return sum(int(part) * unit for part, unit in zip(parts, (1, 60, 3600), strict=False))


class Chapter(ContentModel):
    start: str
    title: str


class Episode(DatedContent):
    title: str
    duration: str
    """The exact text of `itunes:duration`."""
    summary: str
    notes_html: str = ""
    chapters: tuple[Chapter, ...] = ()
    dialogue: tuple[tuple[str, str], ...] = ()
    """The speaker and text of each turn after the host has read the title and the summary."""


class Show(ContentModel):
    title: str
    description: str
    author: str
    category: str
    palette: str
    chapter_format: Literal["podlove", "json"] | None = None
    transcript_format: Literal["vtt", "srt", "json"]
    episodes: dict[str, Episode]
    """Keyed by slug, newest first."""


SHOWS = load_content_directory("podcasts", Show)

"""Transcripts whose times match the episode's audio."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from html import escape
from itertools import cycle

from stand_in.podcasts.episode_audio import SAMPLE_RATE, list_sentences, synthesize_sentence
from stand_in.podcasts.models import Episode, Show, parse_seconds

MEDIA_TYPES = {"vtt": "text/vtt", "srt": "application/x-subrip", "json": "application/json"}


@dataclass(frozen=True)
class Cue:
    start_seconds: float
    end_seconds: float
    speaker: str
    text: str


def generate_cues(show: Show, episode: Episode) -> Iterator[Cue]:
    start_seconds = 0.0
    for speaker, text in cycle(list_sentences(episode, show.author)):
        if start_seconds >= parse_seconds(episode.duration):
            return
        end_seconds = start_seconds + len(synthesize_sentence(text)) / SAMPLE_RATE
        yield Cue(start_seconds, end_seconds, speaker, text)
        start_seconds = end_seconds


def format_timing(cue: Cue) -> str:
    return " --> ".join(
        f"{seconds // 3600:02.0f}:{seconds // 60 % 60:02.0f}:{seconds % 60:06.3f}"
        for seconds in (cue.start_seconds, cue.end_seconds)
    )


def render_transcript(show: Show, episode: Episode) -> str:
    cues = generate_cues(show, episode)
    if show.transcript_format == "vtt":
        blocks = (f"{format_timing(cue)}\n<v {cue.speaker}>{escape(cue.text)}" for cue in cues)
        return "\n\n".join(["WEBVTT", *blocks])
    if show.transcript_format == "srt":
        return "\n\n".join(
            f"{number}\n{format_timing(cue).replace('.', ',')}\n{cue.speaker}: {cue.text}"
            for number, cue in enumerate(cues, start=1)
        )
    segments = [
        {
            "speaker": cue.speaker,
            "startTime": cue.start_seconds,
            "endTime": cue.end_seconds,
            "body": cue.text,
        }
        for cue in cues
    ]
    return json.dumps({"version": "1.0.0", "segments": segments})

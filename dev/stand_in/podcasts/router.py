import os
from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import FileResponse, JSONResponse

from stand_in.content_files import get_or_404
from stand_in.illustrations.drawing import PALETTES, render_artwork
from stand_in.podcasts.episode_audio import render_episode_audio
from stand_in.podcasts.models import SHOWS, Episode, Show, parse_seconds
from stand_in.podcasts.transcripts import MEDIA_TYPES, render_transcript
from stand_in.responses import build_conditional_response, get_origin, render_template

router = APIRouter(prefix="/podcasts/{slug}")


def get_show(slug: str) -> Show:
    return get_or_404(SHOWS, slug)


def get_episode(slug: str, episode_slug: str) -> Episode:
    return get_or_404(get_show(slug).episodes, episode_slug)


ShowDep = Annotated[Show, Depends(get_show)]
EpisodeDep = Annotated[Episode, Depends(get_episode)]


def create_audio_file(episode: EpisodeDep) -> Iterator[Path]:
    """Yield the audio as a temporary file, for which `FileResponse` implements Range."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "episode.wav"
        path.write_bytes(render_episode_audio(episode))
        # The ETag derives from the modification time, and If-Range needs it to be stable.
        timestamp = episode.published_at.timestamp()
        os.utime(path, (timestamp, timestamp))
        yield path


@router.get("/feed")
def get_podcast_feed(slug: str, show: ShowDep, request: Request) -> Response:
    show_url = f"{get_origin(request)}/podcasts/{slug}"
    body = render_template("podcast.xml", request, show=show, show_url=show_url)
    return build_conditional_response(request, body, "application/rss+xml")


@router.get("/artwork.png")
def get_artwork(show: ShowDep) -> Response:
    return Response(render_artwork(PALETTES[show.palette], show.title), media_type="image/png")


@router.get("/episodes/{episode_slug}.wav")
def get_episode_audio(path: Annotated[Path, Depends(create_audio_file)]) -> Response:
    return FileResponse(path, media_type="audio/wav")


@router.get("/episodes/{episode_slug}/chapters.json")
def get_chapters(episode: EpisodeDep) -> Response:
    chapters = [
        {"startTime": parse_seconds(chapter.start), "title": chapter.title}
        for chapter in episode.chapters
    ]
    body = {"version": "1.2.0", "chapters": chapters}
    return JSONResponse(body, media_type="application/json+chapters")


@router.get("/episodes/{episode_slug}/transcript")
def get_transcript(show: ShowDep, episode: EpisodeDep) -> Response:
    media_type = MEDIA_TYPES[show.transcript_format]
    return Response(render_transcript(show, episode), media_type=media_type)

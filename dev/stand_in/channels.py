"""Video channels, whose feeds have the shape of YouTube's: no article text and no audio."""

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse

from stand_in.content_files import ContentModel, DatedContent, get_or_404, load_content_directory
from stand_in.responses import build_conditional_response, render_template


class Video(DatedContent):
    title: str
    description: str
    thumbnail_path: str


class Channel(ContentModel):
    id: str
    title: str
    videos: dict[str, Video]
    """Keyed by video id, newest first."""


CHANNELS = load_content_directory("channels", Channel)

router = APIRouter(prefix="/channels/{slug}")


@router.get("/feed")
def get_channel_feed(slug: str, request: Request) -> Response:
    body = render_template("channel.xml", request, channel=get_or_404(CHANNELS, slug), slug=slug)
    return build_conditional_response(request, body, "application/atom+xml")


@router.get("/videos/{video_id}", response_class=HTMLResponse)
def get_video_page(slug: str, video_id: str, request: Request) -> str:
    video = get_or_404(get_or_404(CHANNELS, slug).videos, video_id)
    return render_template("video.html", request, video=video)

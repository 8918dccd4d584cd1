"""OPML files that list the stand-in's own feeds."""

from collections import defaultdict
from dataclasses import dataclass, replace

from fastapi import APIRouter, Request, Response

from stand_in.podcasts.models import SHOWS
from stand_in.publishers.models import PUBLISHERS
from stand_in.responses import get_origin, render_template


@dataclass(frozen=True)
class Outline:
    folder: str
    title: str
    feed_url: str
    site_url: str | None = None


INVALID_OUTLINE = Outline("News", "Broken Gazette", "not a valid url")
VALID_OUTLINE_COUNT = 9

router = APIRouter(prefix="/opml")


def list_publisher_outlines(request: Request) -> list[Outline]:
    base_url = f"{get_origin(request)}/publishers"
    return [
        Outline(publisher.folder, publisher.title, f"{base_url}/{slug}/feed", f"{base_url}/{slug}/")
        for slug, publisher in PUBLISHERS.items()
        if publisher.folder
    ]


def list_show_outlines(request: Request) -> list[Outline]:
    return [
        Outline(show.category, show.title, f"{get_origin(request)}/podcasts/{slug}/feed")
        for slug, show in SHOWS.items()
    ]


def list_subscription_outlines(request: Request) -> list[Outline]:
    shows = [replace(outline, folder="Podcasts") for outline in list_show_outlines(request)]
    return [*list_publisher_outlines(request), *shows]


def build_opml_response(request: Request, outlines: list[Outline]) -> Response:
    outlines_by_folder = defaultdict(list)
    for outline in outlines:
        outlines_by_folder[outline.folder].append(outline)
    body = render_template("opml.xml", request, outlines_by_folder=outlines_by_folder)
    return Response(body, media_type="text/x-opml")


@router.get("/subscriptions.opml")
def get_subscriptions_opml(request: Request) -> Response:
    return build_opml_response(request, list_subscription_outlines(request))


@router.get("/one-invalid.opml")
def get_opml_with_invalid_entry(request: Request) -> Response:
    valid_outlines = list_subscription_outlines(request)[:VALID_OUTLINE_COUNT]
    return build_opml_response(request, [*valid_outlines, INVALID_OUTLINE])


@router.get("/publishers.opml")
def get_publishers_opml(request: Request) -> Response:
    return build_opml_response(request, list_publisher_outlines(request))


@router.get("/podcasts.opml")
def get_podcasts_opml(request: Request) -> Response:
    return build_opml_response(request, list_show_outlines(request))

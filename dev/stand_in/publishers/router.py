"""Fictional publishers: feeds carry excerpts, and pages carry the full articles."""

from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request, Response, status
from fastapi.responses import HTMLResponse

from stand_in.content_files import get_or_404
from stand_in.illustrations.drawing import render_icon
from stand_in.publishers.json_feed import render_json_feed
from stand_in.publishers.models import PUBLISHERS, Publisher
from stand_in.responses import build_conditional_response, get_origin, render_template

SERVER_USER_AGENT_MARKER = "compatible; Earshot/"
INTERSTITIAL_HTML = '<meta http-equiv="refresh" content="0; url=?redirected=true"><p>Redirecting…'

router = APIRouter(prefix="/publishers/{slug}")


def get_publisher(slug: str) -> Publisher:
    return get_or_404(PUBLISHERS, slug)


def get_site_url(slug: str, request: Request) -> str:
    return f"{get_origin(request)}/publishers/{slug}"


PublisherDep = Annotated[Publisher, Depends(get_publisher)]
SiteUrlDep = Annotated[str, Depends(get_site_url)]


@router.get("/", response_class=HTMLResponse)
def get_home_page(publisher: PublisherDep, site_url: SiteUrlDep, request: Request) -> str:
    return render_template("home.html", request, publisher=publisher, site_url=site_url)


@router.get("/icon.png")
def get_icon(publisher: PublisherDep) -> Response:
    return Response(render_icon(publisher.title[0], publisher.color), media_type="image/png")


@router.get("/feed")
def get_feed(publisher: PublisherDep, site_url: SiteUrlDep, request: Request) -> Response:
    if publisher.feed_format == "json":
        body = render_json_feed(publisher, site_url)
    else:
        template_name = f"{publisher.feed_format}.xml"
        body = render_template(template_name, request, publisher=publisher, site_url=site_url)
    return build_conditional_response(request, body, publisher.feed_media_type)


@router.get("/stories/{article_slug}", response_class=HTMLResponse)
def get_article_page(
    article_slug: str,
    publisher: PublisherDep,
    site_url: SiteUrlDep,
    request: Request,
    page: int = 1,
    redirected: bool = False,
) -> str:
    article = get_or_404(publisher.articles, article_slug)
    if not 1 <= page <= len(article.pages):
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    is_server = SERVER_USER_AGENT_MARKER in request.headers.get("user-agent", "")
    if article.access == "refuses-servers" and is_server:
        raise HTTPException(status.HTTP_403_FORBIDDEN)
    if article.access == "interstitial" and not redirected:
        return INTERSTITIAL_HTML
    return render_template(
        "article.html", request, publisher=publisher, site_url=site_url, article=article, page=page
    )

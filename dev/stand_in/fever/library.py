"""The groups, feeds and items that every Fever account has."""

from dataclasses import dataclass
from functools import cache

from stand_in.podcasts.models import SHOWS
from stand_in.publishers.models import PUBLISHERS

PUBLISHER_SLUGS = ("harbor-post", "daily-brief", "field-notes")
SHOW_SLUG = "green-hour"
SHOW_FEED_ID = len(PUBLISHER_SLUGS) + 1
GROUPS = [{"id": 1, "title": "News"}, {"id": 2, "title": "Science"}]
FEEDS_GROUPS = [{"group_id": 1, "feed_ids": "1,2"}, {"group_id": 2, "feed_ids": "3"}]


@dataclass(frozen=True)
class Feed:
    id: int
    title: str
    url: str
    site_url: str


@dataclass(frozen=True)
class Item:
    feed_id: int
    title: str
    author: str
    html: str
    url: str
    created_on_time: int


def list_feeds(origin: str) -> list[Feed]:
    sites = [(PUBLISHERS[slug].title, f"{origin}/publishers/{slug}") for slug in PUBLISHER_SLUGS]
    sites.append((SHOWS[SHOW_SLUG].title, f"{origin}/podcasts/{SHOW_SLUG}"))
    return [
        Feed(feed_id, title, f"{site_url}/feed", f"{site_url}/")
        for feed_id, (title, site_url) in enumerate(sites, start=1)
    ]


@cache
def build_items_by_id(origin: str) -> dict[int, Item]:
    articles = [
        Item(
            feed_id=feed_id,
            title=article.title,
            author=article.author,
            html=(f'<img src="{origin}{article.image.path}">' if article.image else "")
            + f"<p>{article.excerpt}</p>",
            url=f"{origin}/publishers/{publisher_slug}/stories/{slug}",
            created_on_time=int(article.published_at.timestamp()),
        )
        for feed_id, publisher_slug in enumerate(PUBLISHER_SLUGS, start=1)
        for slug, article in PUBLISHERS[publisher_slug].articles.items()
    ]
    episodes = [
        Item(
            feed_id=SHOW_FEED_ID,
            title=episode.title,
            author=SHOWS[SHOW_SLUG].author,
            html=f"<p>{episode.summary}</p>",
            url="",
            created_on_time=int(episode.published_at.timestamp()),
        )
        for episode in SHOWS[SHOW_SLUG].episodes.values()
    ]
    return dict(enumerate([*articles, *episodes], start=1))

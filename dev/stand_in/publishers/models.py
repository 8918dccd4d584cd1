from typing import Literal

from stand_in.content_files import ContentModel, DatedContent, load_content_directory

PAGE_BREAK = "<!-- page break -->"
FEED_MEDIA_TYPES = {
    "rss": "application/rss+xml",
    "atom": "application/atom+xml",
    "json": "application/feed+json",
}


class LeadImage(ContentModel):
    path: str
    caption: str


class Article(DatedContent):
    title: str
    author: str
    excerpt: str
    body_html: str
    image: LeadImage | None = None
    related_slugs: tuple[str, ...] = ()
    access: Literal["open", "refuses-servers", "paywall", "interstitial"] = "open"

    @property
    def pages(self) -> list[str]:
        return self.body_html.split(PAGE_BREAK)


class Publisher(ContentModel):
    title: str
    description: str
    color: str
    feed_format: Literal["rss", "atom", "json"]
    language: str = "en"
    folder: str | None = None
    """The folder in subscriptions.opml, which omits a publisher that has none."""
    articles: dict[str, Article]
    """Keyed by slug, newest first."""

    @property
    def feed_media_type(self) -> str:
        return FEED_MEDIA_TYPES[self.feed_format]


PUBLISHERS = load_content_directory("publishers", Publisher)

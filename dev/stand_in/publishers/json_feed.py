import json
from urllib.parse import urljoin

from stand_in.publishers.models import Article, Publisher


def render_json_feed(publisher: Publisher, site_url: str) -> str:
    feed = {
        "version": "https://jsonfeed.org/version/1.1",
        "title": publisher.title,
        "description": publisher.description,
        "language": publisher.language,
        "home_page_url": f"{site_url}/",
        "feed_url": f"{site_url}/feed",
        "icon": f"{site_url}/icon.png",
        "items": [
            build_item(article, f"{site_url}/stories/{slug}")
            for slug, article in publisher.articles.items()
        ],
    }
    return json.dumps(feed, ensure_ascii=False, indent=2)


def build_item(article: Article, article_url: str) -> dict[str, object]:
    item: dict[str, object] = {
        "id": article_url,
        "url": article_url,
        "title": article.title,
        "content_text": article.excerpt,
        "date_published": article.published_at.isoformat(),
        "authors": [{"name": article.author}],
    }
    if article.image:
        item["image"] = urljoin(article_url, article.image.path)
    return item

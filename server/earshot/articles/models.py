from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import ExpiringRow


class CachedArticle(ExpiringRow):
    __tablename__ = "cached_articles"

    url_digest: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    html: Mapped[str]
    related_count: Mapped[int]
    site_name: Mapped[str | None]
    author: Mapped[str | None]
    published_at: Mapped[datetime | None]
    language: Mapped[str | None]
    lead_image_url: Mapped[str | None]
    final_url: Mapped[str]
    next_page_url: Mapped[str | None]
    is_preview: Mapped[bool]

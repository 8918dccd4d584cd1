from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Enum, Identity, Index, desc
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import Computed

from earshot.database import Base


class CatalogKind(StrEnum):
    """A `topic` is one section of a publisher, such as its science feed."""

    SITE = "site"
    TOPIC = "topic"
    PODCAST = "podcast"


class CatalogRecord(Base):
    __tablename__ = "catalog_entries"
    __table_args__ = (
        Index("ix_catalog_entries_rank", desc("rank"), "id"),
        Index("ix_catalog_entries_kind_rank", "kind", desc("rank"), "id"),
        Index("ix_catalog_entries_search_vector", "search_vector", postgresql_using="gin"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[CatalogKind] = mapped_column(Enum(CatalogKind, name="catalog_kind"))
    title: Mapped[str]
    feed_url: Mapped[str] = mapped_column(unique=True)
    site_url: Mapped[str | None]
    category: Mapped[str | None]
    language: Mapped[str | None]
    country: Mapped[str | None]
    # Entries with a higher rank are listed first.
    rank: Mapped[int]

    # Space-separated search terms: of the title, and of the title, host and category.
    search_title: Mapped[str]
    search_text: Mapped[str]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed("array_to_tsvector(string_to_array(search_text, ' '::text))", persisted=True),
    )

    artwork_url: Mapped[str | None]
    # When the feed is next read for its artwork. NULL means at the next request.
    artwork_expires_at: Mapped[datetime | None]

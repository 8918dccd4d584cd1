"""Create the catalog and fill it with the starter entries."""

import csv
from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

from earshot.catalog.search_terms import build_search_columns

revision = "0002"
down_revision = "0001"

STARTER_CATALOG_PATH = Path(__file__).parents[1] / "data" / "starter_catalog.csv"
CATALOG_KIND = sa.Enum("SITE", "TOPIC", "PODCAST", name="catalog_kind")


def upgrade() -> None:
    search_vector = sa.Computed(
        "array_to_tsvector(string_to_array(search_text, ' '::text))", persisted=True
    )
    table = op.create_table(
        "catalog_entries",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("kind", CATALOG_KIND, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("feed_url", sa.Text, nullable=False, unique=True),
        sa.Column("site_url", sa.Text),
        sa.Column("category", sa.Text),
        sa.Column("language", sa.Text),
        sa.Column("country", sa.Text),
        sa.Column("rank", sa.Integer, nullable=False),
        sa.Column("search_title", sa.Text, nullable=False),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("search_vector", TSVECTOR, search_vector, nullable=False),
        sa.Column("artwork_url", sa.Text),
        sa.Column("artwork_expires_at", sa.DateTime(timezone=True)),
    )
    op.create_index("ix_catalog_entries_rank", table.name, [sa.text("rank DESC"), "id"])
    op.create_index(
        "ix_catalog_entries_kind_rank", table.name, ["kind", sa.text("rank DESC"), "id"]
    )
    op.create_index(
        "ix_catalog_entries_search_vector", table.name, ["search_vector"], postgresql_using="gin"
    )
    op.bulk_insert(table, read_starter_rows())


def downgrade() -> None:
    op.drop_table("catalog_entries")
    CATALOG_KIND.drop(op.get_bind())


def read_starter_rows() -> list[dict[str, str | int | None]]:
    with STARTER_CATALOG_PATH.open(encoding="utf-8", newline="") as file:
        return [convert_row(row) for row in csv.DictReader(file)]


def convert_row(row: dict[str, str]) -> dict[str, str | int | None]:
    return {
        **row,
        **build_search_columns(row["title"], row["site_url"] or row["feed_url"], row["category"]),
        "kind": row["kind"].upper(),
        "site_url": row["site_url"] or None,
        "rank": int(row["rank"]),
    }

"""Create the caches, the image records and the rate-limit counters."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cached_articles",
        sa.Column("url_digest", sa.Text, primary_key=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("html", sa.Text, nullable=False),
        sa.Column("related_count", sa.Integer, nullable=False),
        sa.Column("author", sa.Text),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("language", sa.Text),
        sa.Column("lead_image_url", sa.Text),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "cached_translations",
        sa.Column("request_digest", sa.Text, primary_key=True),
        sa.Column("html", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "image_records",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("url", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("client_key", sa.Text, primary_key=True),
        sa.Column("route_name", sa.Text, primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        prefixes=["UNLOGGED"],
    )


def downgrade() -> None:
    op.drop_table("rate_limit_counters")
    op.drop_table("image_records")
    op.drop_table("cached_translations")
    op.drop_table("cached_articles")

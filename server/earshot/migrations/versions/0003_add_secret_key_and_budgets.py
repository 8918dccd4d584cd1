"""Add the secret key, the budgets and the fields that describe a page."""

from secrets import token_bytes

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # The old rows hold image ids that anyone can compute, pages that were fetched with a user's
    # login, and client addresses. The app loads an image with an unknown id from its publisher.
    op.execute("TRUNCATE cached_articles, image_records, rate_limit_counters")
    secret_keys = op.create_table(
        "secret_keys", sa.Column("value", sa.LargeBinary, primary_key=True)
    )
    op.bulk_insert(secret_keys, [{"value": token_bytes(32)}])
    op.add_column("cached_articles", sa.Column("final_url", sa.Text, nullable=False))
    op.add_column("cached_articles", sa.Column("next_page_url", sa.Text))
    op.add_column("cached_articles", sa.Column("is_preview", sa.Boolean, nullable=False))
    op.alter_column("rate_limit_counters", "client_key", new_column_name="client_digest")
    op.alter_column("rate_limit_counters", "route_name", new_column_name="limit_name")
    op.alter_column(
        "rate_limit_counters", "request_count", new_column_name="used_count", type_=sa.BigInteger
    )


def downgrade() -> None:
    op.execute("TRUNCATE rate_limit_counters")
    op.alter_column(
        "rate_limit_counters", "used_count", new_column_name="request_count", type_=sa.Integer
    )
    op.alter_column("rate_limit_counters", "limit_name", new_column_name="route_name")
    op.alter_column("rate_limit_counters", "client_digest", new_column_name="client_key")
    op.drop_column("cached_articles", "is_preview")
    op.drop_column("cached_articles", "next_page_url")
    op.drop_column("cached_articles", "final_url")
    op.drop_table("secret_keys")

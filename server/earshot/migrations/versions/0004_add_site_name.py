"""Add the name of a page's site."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("cached_articles", sa.Column("site_name", sa.Text))


def downgrade() -> None:
    op.drop_column("cached_articles", "site_name")

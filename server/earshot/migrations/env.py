"""Runs the migrations against `DATABASE_URL`, or the URL in `config.attributes`."""

from alembic import context

import earshot.application  # noqa: F401  (imports every table model into `Base.metadata`)
from earshot.database import Base, create_sync_engine
from earshot.settings import Settings

database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_sync_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

"""Runs the migrations against `DATABASE_URL`, or the URL in `config.attributes`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import earshot.application  # noqa: F401  (imports every table model into `Base.metadata`)
from earshot.database import Base, build_driver_url
from earshot.settings import Settings

database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_engine(build_driver_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

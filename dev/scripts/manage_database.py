"""Prepares or drops the database that `DATABASE_URL` names."""

import os

import click
import psycopg
from alembic import command
from psycopg.sql import SQL, Identifier
from tests.databases import (
    connect_to_cluster,
    create_alembic_config,
    drop_database,
    get_database_name,
)

DATABASE_URL = os.environ["DATABASE_URL"]


@click.group()
def cli() -> None:
    try:
        connect_to_cluster().close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        remedy = (
            'create it with `sudo -u postgres createuser --createdb "$USER"`'
            if "role" in cause
            else "start PostgreSQL, or set DATABASE_URL to a running one"
        )
        raise click.ClickException(f"Cannot connect to PostgreSQL ({cause}): {remedy}.") from error


def create_configured_database() -> None:
    """Create the database unless it exists."""
    name = get_database_name(DATABASE_URL)
    with connect_to_cluster() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).fetchone() is None:
            # A cluster that was initialized without a locale defaults to SQL_ASCII.
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING UTF8")
            connection.execute(statement.format(Identifier(name)))


@cli.command("prepare")
@click.argument("stand_in_url")
def prepare_configured_database(stand_in_url: str) -> None:
    """Create, migrate and seed the database."""
    # This imports the server and the stand-in, which would slow `drop` down.
    from seed_catalog import seed_catalog

    create_configured_database()
    command.upgrade(create_alembic_config(DATABASE_URL), "head")
    seed_catalog(stand_in_url)


@cli.command("drop")
def drop_configured_database() -> None:
    """Close the database's connections and drop it."""
    drop_database(DATABASE_URL)


if __name__ == "__main__":
    cli()

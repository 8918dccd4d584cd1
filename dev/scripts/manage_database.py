"""Creates or drops the database that `DATABASE_URL` names."""

import os

import click
import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DATABASE_URL = os.environ["DATABASE_URL"]
DATABASE_NAME = str(conninfo_to_dict(DATABASE_URL)["dbname"])

cli = click.Group()


def connect_to_cluster() -> psycopg.Connection:
    try:
        return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        remedy = (
            'create it with `sudo -u postgres createuser --createdb "$USER"`'
            if "role" in cause
            else "start PostgreSQL, or set DATABASE_URL to a running one"
        )
        raise click.ClickException(f"Cannot connect to PostgreSQL ({cause}): {remedy}.") from error


@cli.command("create")
def create_database() -> None:
    """Create the database unless it exists."""
    with connect_to_cluster() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [DATABASE_NAME]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(DATABASE_NAME)))


@cli.command("drop")
def drop_database() -> None:
    """Drop the database and close its connections."""
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_cluster() as connection:
        connection.execute(statement.format(sql.Identifier(DATABASE_NAME)))


if __name__ == "__main__":
    cli()

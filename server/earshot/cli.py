"""Maintenance commands: `earshot --help`."""

import asyncio
import json
from pathlib import Path

import click
from alembic import command
from alembic.config import Config
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import DBAPIError

from earshot.application import create_app
from earshot.autocommit import AutocommitDatabase
from earshot.catalog.commands import catalog_commands
from earshot.images.files import prune_image_files
from earshot.pruning.tables import prune_tables
from earshot.settings import Settings


class MaintenanceGroup(click.Group):
    def invoke(self, context: click.Context) -> object:
        """Report an invalid setting or a database failure without a traceback."""
        try:
            return super().invoke(context)
        except (SettingsError, ValidationError) as error:
            raise click.ClickException(str(error)) from error
        except DBAPIError as error:
            raise click.ClickException(f"A database operation failed: {error.orig}") from error


cli = MaintenanceGroup(help="Maintenance commands of the Earshot server.")
cli.add_command(catalog_commands)


@cli.command()
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    # Building the document opens no connection, so any database URL serves.
    document = create_app(Settings(database_url="postgresql://")).openapi()
    output_path.write_text(json.dumps(document, indent=2) + "\n")


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables at DATABASE_URL."""
    config = Config()
    config.set_main_option("script_location", "earshot:migrations")
    command.upgrade(config, "head")
    click.echo("The database is up to date.")


@cli.command()
def prune_caches() -> None:
    """Delete expired and surplus rows and image files now, as a running server does by itself."""
    asyncio.run(prune_tables_and_files(Settings()))


async def prune_tables_and_files(settings: Settings) -> None:
    database = AutocommitDatabase(settings.database_url)
    try:
        row_count = await prune_tables(database, settings.cache_table_bytes)
    finally:
        await database.close_connections()
    file_count = await prune_image_files(settings.image_cache_directory, settings.image_cache_bytes)
    click.echo(f"Deleted rows: {row_count}. Deleted image files: {file_count}.")


if __name__ == "__main__":
    cli()

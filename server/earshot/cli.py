"""Maintenance commands: `python -m earshot.cli --help`."""

import json
from pathlib import Path

import click
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import DBAPIError

from earshot.application import create_app
from earshot.cache import delete_expired_rows
from earshot.catalog.commands import catalog_commands
from earshot.database import create_sync_engine
from earshot.images.files import prune_image_files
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


@cli.command()
def prune_caches() -> None:
    """Delete expired rows, and image files that are expired or beyond IMAGE_CACHE_MEGABYTES."""
    settings = Settings()
    engine = create_sync_engine(settings.database_url)
    row_count = delete_expired_rows(engine)
    max_total_bytes = settings.image_cache_megabytes * 1024**2
    file_count = prune_image_files(settings.image_cache_directory, max_total_bytes)
    click.echo(f"Deleted rows: {row_count}. Deleted image files: {file_count}.")


if __name__ == "__main__":
    cli()

"""Maintenance commands: `python -m earshot.cli --help`."""

import json
from pathlib import Path

import click

from earshot.application import create_app
from earshot.catalog.commands import catalog_commands
from earshot.settings import Settings

cli = click.Group(help="Maintenance commands of the Earshot server.")
cli.add_command(catalog_commands)


@cli.command()
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    # Building the document opens no connection, so any database URL serves.
    document = create_app(Settings(database_url="postgresql://")).openapi()
    output_path.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    cli()

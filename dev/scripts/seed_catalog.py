"""Puts the stand-in's publishers and shows at the top of the catalog at `DATABASE_URL`."""

import asyncio
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from earshot.cli import cli

from stand_in.main import app

TOP_RANK = "1000"
OPML_NAME_BY_KIND = {"site": "publishers.opml", "podcast": "podcasts.opml"}


async def render_opml(stand_in_url: str, name: str) -> bytes:
    """Call the stand-in in this process, because it is not listening yet."""
    transport = httpx.ASGITransport(app=app)
    async with httpx.AsyncClient(transport=transport, base_url=stand_in_url) as client:
        response = await client.get(f"/opml/{name}")
    return response.raise_for_status().content


def seed_catalog(stand_in_url: str) -> None:
    with TemporaryDirectory() as directory:
        for kind, name in OPML_NAME_BY_KIND.items():
            opml_path = Path(directory, name)
            opml_path.write_bytes(asyncio.run(render_opml(stand_in_url, name)))
            options = ["--kind", kind, "--rank", TOP_RANK]
            cli(["catalog", "import-opml", str(opml_path), *options], standalone_mode=False)

"""The ASGI entry point: `uvicorn earshot.main:app`."""

from earshot.application import create_app
from earshot.settings import Settings

app = create_app(Settings())

"""The ASGI entry point: `uvicorn earshot.main:app`."""

from earshot.application import create_app
from earshot.logs import configure_logging
from earshot.settings import Settings

app = create_app(Settings())
configure_logging(route_paths=app.openapi()["paths"])

"""The ASGI entry point: `uvicorn earshot.main:app`."""

import logging

from earshot.application import create_app
from earshot.settings import Settings

logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
# The root logger stays at WARNING, because at INFO httpx logs the URL of every article.
logging.getLogger("earshot").setLevel(logging.INFO)

app = create_app(Settings())

from http import HTTPStatus

from fastapi import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 2 * 1024**2
# Holds 100 articles of 40,000 characters, at three bytes a character.
MAX_BODY_BYTES_BY_PATH = {"/summarize": 12 * 1024**2}


class BodyLimitMiddleware:
    """Refuses a large request body. Starlette's own middleware answers outside the error model."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope.get("path", ""), MAX_BODY_BYTES)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                # FastAPI turns any other exception from `receive` into a parsing error.
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"The request body exceeds {max_bytes} bytes.",
                )
            return message

        await self._app(scope, receive_within_limit, send)

"""Keeps who asked, and for what, out of the log."""

import logging
from collections.abc import Iterable
from traceback import TracebackException

from starlette.routing import compile_path

UNKNOWN_ROUTE = "(unknown route)"


class AccessLogFilter(logging.Filter):
    """Removes the client from uvicorn's access log, and replaces the URL by its route."""

    def __init__(self, route_paths: Iterable[str]) -> None:
        super().__init__()
        self._pattern_by_route = {path: compile_path(path)[0] for path in route_paths}

    def filter(self, record: logging.LogRecord) -> bool:
        match record.args:
            case (_client, method, str(target), http_version, status_code):
                record.args = ("-", method, self._find_route(target), http_version, status_code)
                return True
        return False

    def _find_route(self, target: str) -> str:
        path = target.partition("?")[0]
        routes = (route for route, pattern in self._pattern_by_route.items() if pattern.match(path))
        return next(routes, UNKNOWN_ROUTE)


def remove_exception_messages(record: logging.LogRecord) -> bool:
    """Keep a traceback's frames and types. Its messages can quote a URL or an article."""
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = format_frames(TracebackException.from_exception(error))
        record.exc_info = None
    return True


def format_frames(error: TracebackException) -> str:
    cause = error.__cause__ or error.__context__
    frames = "".join(error.stack.format())
    text = f"Traceback (most recent call last):\n{frames}{error.exc_type.__qualname__}"
    return f"{format_frames(cause)}\n\n{text}" if cause else text


def configure_logging(route_paths: Iterable[str]) -> None:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    # The root logger stays at WARNING, because at INFO httpx logs the URL of every article.
    logging.getLogger("earshot").setLevel(logging.INFO)
    logging.getLogger("uvicorn.access").addFilter(AccessLogFilter(route_paths))
    for name in ("uvicorn.error", "asyncio"):
        logging.getLogger(name).addFilter(remove_exception_messages)

"""Fault injection for requests whose path starts with a registered prefix."""

import asyncio
from typing import Literal

from fastapi import APIRouter, Response, status
from pydantic import BaseModel, Field
from starlette.types import ASGIApp, Receive, Scope, Send

FAULTS_PATH = "/faults"


class Fault(BaseModel):
    path_prefix: str = Field(alias="pathPrefix", pattern="^/")
    kind: Literal["delay", "unauthorized", "rateLimited", "serverError", "drop"]
    delay_seconds: float = Field(alias="delaySeconds", default=20, ge=0)


router = APIRouter(prefix=FAULTS_PATH)
faults_by_prefix: dict[str, Fault] = {}


@router.put("", status_code=status.HTTP_204_NO_CONTENT)
async def set_fault(fault: Fault) -> None:
    faults_by_prefix[fault.path_prefix] = fault


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def clear_faults() -> None:
    faults_by_prefix.clear()


def find_fault(path: str) -> Fault | None:
    """Return the fault with the longest prefix of `path`. `FAULTS_PATH` never has one."""
    prefixes = [prefix for prefix in faults_by_prefix if path.startswith(prefix)]
    if path == FAULTS_PATH or not prefixes:
        return None
    return faults_by_prefix[max(prefixes, key=len)]


async def drop_connection(send: Send) -> None:
    """ASGI cannot close a socket, but uvicorn closes it when a response is left incomplete."""
    await send({"type": "http.response.start", "status": status.HTTP_200_OK})


class FaultMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        responder = self.app
        match find_fault(scope.get("path", "")):
            case Fault(kind="delay", delay_seconds=delay_seconds):
                await asyncio.sleep(delay_seconds)
            case Fault(kind="unauthorized"):
                responder = Response(status_code=status.HTTP_401_UNAUTHORIZED)
            case Fault(kind="rateLimited"):
                responder = Response(
                    status_code=status.HTTP_429_TOO_MANY_REQUESTS, headers={"retry-after": "60"}
                )
            case Fault(kind="serverError"):
                responder = Response(status_code=status.HTTP_500_INTERNAL_SERVER_ERROR)
            case Fault(kind="drop"):
                await drop_connection(send)
                return
        await responder(scope, receive, send)

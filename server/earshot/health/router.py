from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from earshot.dependencies import SessionDep
from earshot.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]
    database: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> HealthResponse:
    """Confirm that the server runs; fail with `databaseUnavailable` if PostgreSQL does not."""
    await session.execute(select(1))
    return HealthResponse(status="ok", database="ok")

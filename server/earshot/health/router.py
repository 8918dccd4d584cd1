from typing import Literal

from fastapi import APIRouter
from sqlalchemy import func, select

from earshot.dependencies import SessionDep
from earshot.errors import ApiError, ErrorCode
from earshot.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]
    database: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> HealthResponse:
    """Confirm that the server runs; fail with `databaseUnavailable` if PostgreSQL does not."""
    if await session.scalar(select(func.to_regclass("alembic_version"))) is None:
        message = "The database has no tables. Run `alembic upgrade head`."
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, message)
    return HealthResponse(status="ok", database="ok")

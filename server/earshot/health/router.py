from typing import Literal

from fastapi import APIRouter
from sqlalchemy import func, select

from earshot.database import Base
from earshot.dependencies import ServicesDep
from earshot.errors import ApiError, ErrorCode
from earshot.schemas import ApiModel

TIMEOUT_SECONDS = 3

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]
    database: Literal["ok"]


@router.get("/health")
async def get_health(services: ServicesDep) -> HealthResponse:
    """Confirm that the server runs; fail with `databaseUnavailable` if PostgreSQL does not."""
    statement = select(*map(func.to_regclass, ["alembic_version", *Base.metadata.tables]))
    result = await services.database.execute_statement(statement, timeout_seconds=TIMEOUT_SECONDS)
    if None in result.one():
        message = "The database lacks tables. Run `earshot migrate`."
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, message)
    return HealthResponse(status="ok", database="ok")

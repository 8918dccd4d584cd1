"""The dependencies that several routers share."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.services import Services


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def open_session(services: ServicesDep) -> AsyncIterator[AsyncSession]:
    async with services.sessions.open_session() as session:
        yield session


SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def enforce_rate_limit(request: Request, services: ServicesDep) -> None:
    """Count each route separately, so that saving many images never interrupts speech."""
    await services.rate_limiter.count_request(request.scope["route"].name)

"""Server configuration, read from environment variables."""

from typing import Annotated

from fastapi import Depends, Request
from pydantic import BeforeValidator, PositiveFloat
from pydantic_settings import BaseSettings, NoDecode


def split_comma_separated(value: str | list[str]) -> list[str]:
    entries = value.split(",") if isinstance(value, str) else value
    return [entry.strip() for entry in entries if entry.strip()]


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class Settings(BaseSettings):
    database_url: str
    # `host:port` entries that the fetcher may reach although their address is not public.
    allowed_private_hosts: CommaSeparated = []
    # Browser origins that may call the API. The phone app needs none.
    cors_origins: CommaSeparated = []
    fetch_timeout_seconds: PositiveFloat = 15


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]

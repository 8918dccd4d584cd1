"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Self, TypeVar

from pydantic import (
    BaseModel,
    BeforeValidator,
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

from earshot.summaries.providers import ProviderId


def split_comma_separated(value: str | list[str]) -> list[str]:
    entries = value.split(",") if isinstance(value, str) else value
    return [entry.strip() for entry in entries if entry.strip()]


EntryT = TypeVar("EntryT")
CommaSeparated = Annotated[list[EntryT], NoDecode, BeforeValidator(split_comma_separated)]
# An entry of any other form would never match, and so would be ignored without notice.
HostAndPort = Annotated[str, Field(pattern=r"^[^/]+:\d+$")]
Origin = Annotated[str, Field(pattern=r"^(\*|[\w+.-]+://[^/]+)$")]


class ConfiguredVoice(BaseModel):
    id: str
    name: str
    locale: str


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")
    # Hosts that the fetcher may reach although their address is not public.
    allowed_private_hosts: CommaSeparated[HostAndPort] = []
    # Browser origins that may call the API. The phone app needs none.
    cors_origins: CommaSeparated[Origin] = []
    fetch_timeout_seconds: PositiveFloat = 15
    rate_limit_per_minute: PositiveInt = 1200
    parser_process_count: PositiveInt = 1

    # At most the 30 days for which the ids of an article's images stay valid.
    article_cache_hours: int = Field(default=24, gt=0, le=720)
    image_cache_directory: Path = Field(
        default_factory=lambda: Path.home() / ".cache/earshot/images"
    )
    image_cache_megabytes: PositiveInt = 2048
    cache_table_megabytes: PositiveInt = 256

    engine_concurrency: PositiveInt = 8
    # About 18 hours of speech at normal speed.
    speech_characters_per_day: PositiveInt = 1_000_000
    translation_characters_per_day: PositiveInt = 3_000_000

    speech_engine_url: HttpUrl | None = None
    speech_engine_model: str = "tts-1"
    speech_engine_api_key: SecretStr | None = None
    speech_voices: list[ConfiguredVoice] = []

    translation_engine_url: HttpUrl | None = None
    translation_engine_api_key: SecretStr | None = None

    provider_base_urls: dict[ProviderId, HttpUrl] = {}

    @property
    def image_cache_bytes(self) -> int:
        return self.image_cache_megabytes * 1024**2

    @property
    def cache_table_bytes(self) -> int:
        return self.cache_table_megabytes * 1024**2

    @field_validator("database_url")
    @classmethod
    def require_parsable_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except ValueError:
            # The original message can quote a part of the password.
            raise ValueError("The URL is malformed. Percent-encode its password.") from None
        return database_url

    @model_validator(mode="after")
    def require_voices_for_engine(self) -> Self:
        if self.speech_engine_url and not self.speech_voices:
            raise ValueError("SPEECH_VOICES must list a voice when SPEECH_ENGINE_URL is set.")
        return self

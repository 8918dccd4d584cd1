"""Access to the TOML files under content/."""

import tomllib
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import TypeVar

from fastapi import HTTPException, status
from pydantic import BaseModel, ConfigDict

CONTENT_DIRECTORY = Path(__file__).parent / "content"
STARTED_AT = datetime.now(UTC).replace(microsecond=0)


class ContentModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class DatedContent(ContentModel):
    age: timedelta

    @property
    def published_at(self) -> datetime:
        return STARTED_AT - self.age


ModelT = TypeVar("ModelT", bound=ContentModel)


def load_content_directory(directory_name: str, model: type[ModelT]) -> dict[str, ModelT]:
    """Return a `model` for each file in content/`directory_name`, keyed by the file's stem."""
    paths = sorted((CONTENT_DIRECTORY / directory_name).glob("*.toml"))
    return {path.stem: model.model_validate(read_toml(path)) for path in paths}


def load_content_file(file_name: str, model: type[ModelT]) -> dict[str, ModelT]:
    """Return a `model` for each top-level table of content/`file_name`, keyed by its name."""
    tables = read_toml(CONTENT_DIRECTORY / file_name)
    return {name: model.model_validate(table) for name, table in tables.items()}


def read_toml(path: Path) -> dict[str, object]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def get_or_404(items: Mapping[str, ModelT], slug: str) -> ModelT:
    if slug not in items:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"{slug!r} is not one of {list(items)}")
    return items[slug]

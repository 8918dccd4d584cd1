"""What the request and response bodies of all routes share."""

import re
from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

SURROGATE = re.compile(r"[\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


def describe_binary_response(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses`. A `response_class` would also give errors its media type."""
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


def remove_lone_surrogates(value: object) -> object:
    """JavaScript leaves one where it cuts a string inside an emoji, and pydantic rejects it."""
    return SURROGATE.sub("", value) if isinstance(value, str) else value

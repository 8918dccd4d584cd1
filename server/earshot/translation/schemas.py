from typing import Annotated

from pydantic import Field

from earshot.schemas import ApiModel

LanguageTag = Annotated[str, Field(pattern=r"^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8}){0,4}$")]


class TranslateRequest(ApiModel):
    html: str = Field(min_length=1, max_length=500_000)
    target: LanguageTag
    source: LanguageTag | None = Field(default=None, description="Detected if omitted.")


class TranslateResponse(ApiModel):
    html: str

from typing import Annotated

from pydantic import BeforeValidator, Field

from earshot.schemas import ApiModel, remove_lone_surrogates
from earshot.summaries.providers import ProviderId


class ProviderResponse(ApiModel):
    id: ProviderId
    name: str


class ModelResponse(ApiModel):
    id: str
    name: str
    max_input_characters: int = Field(description="The length to which `text` is truncated.")


class SummarizeRequest(ApiModel):
    provider: ProviderId
    model: str = Field(min_length=1, max_length=200)
    text: Annotated[str, Field(pattern=r"\S"), BeforeValidator(remove_lone_surrogates)] = Field(
        description=(
            "Plain text. Each article starts with a `Source:` and a `Title:` line, and articles "
            "are separated by `---` between blank lines. The server truncates the articles "
            "evenly to the length that the model accepts."
        )
    )


class SummarizeResponse(ApiModel):
    text: str = Field(description="Plain paragraphs, separated by blank lines.")

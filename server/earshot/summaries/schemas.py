from typing import Annotated

from pydantic import Field, StringConstraints

from earshot.schemas import ApiModel
from earshot.summaries.providers import ProviderId


class ProviderResponse(ApiModel):
    id: ProviderId
    name: str


class ModelResponse(ApiModel):
    id: str
    name: str
    max_input_characters: int = Field(description="The length of `text` that this model accepts.")


class SummarizeRequest(ApiModel):
    provider: ProviderId
    model: str = Field(min_length=1, max_length=200)
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)] = Field(
        description=(
            "Plain text. Each article starts with a `Source:` and a `Title:` line, and articles "
            "are separated by `---` between blank lines. If the provider refuses the length, "
            "the articles are truncated evenly."
        )
    )


class SummarizeResponse(ApiModel):
    text: str = Field(description="Plain paragraphs, separated by blank lines.")

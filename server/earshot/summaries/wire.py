"""The parts of the providers' responses that the server reads."""

from datetime import date
from typing import Self

from pydantic import AliasChoices, AliasPath, BaseModel, Field, model_validator


class ListedModel(BaseModel):
    """An entry of any provider's model list. The aliases are the providers' names for a field."""

    id: str = Field(validation_alias=AliasChoices("id", "name"))
    display_name: str | None = Field(
        default=None, validation_alias=AliasChoices("display_name", "displayName", "name")
    )
    context_tokens: int | None = Field(
        default=None,
        validation_alias=AliasChoices(
            "max_input_tokens",
            "inputTokenLimit",
            "max_context_length",
            "context_length",
            "context_window",
        ),
    )
    has_chat_capability: bool = Field(
        default=True, validation_alias=AliasPath("capabilities", "completion_chat")
    )
    generation_methods: list[str] | None = Field(
        default=None, validation_alias="supportedGenerationMethods"
    )
    is_active: bool = Field(default=True, validation_alias="active")
    shutdown_date: date | None = Field(
        default=None, validation_alias=AliasChoices("shutdown_date", "expiration_date")
    )


class ModelList(BaseModel):
    models: list[ListedModel] = Field(validation_alias=AliasChoices("data", "models"))


class ContentBlock(BaseModel):
    type: str
    text: str = ""


class Completion(BaseModel):
    """An OpenAI-compatible chat completion or an Anthropic message."""

    content: str | list[ContentBlock] | None = Field(
        default=None,
        validation_alias=AliasChoices(AliasPath("choices", 0, "message", "content"), "content"),
    )
    stop_reason: str | None = Field(
        default=None,
        validation_alias=AliasChoices(AliasPath("choices", 0, "finish_reason"), "stop_reason"),
    )

    @model_validator(mode="after")
    def require_content_or_stop_reason(self) -> Self:
        # Gemini's blocked reply has a stop reason and no message.
        if not self.model_fields_set:
            raise ValueError("The completion has neither content nor a stop reason.")
        return self

    @property
    def text(self) -> str:
        if isinstance(self.content, list):
            return "".join(block.text for block in self.content if block.type == "text")
        return self.content or ""


class EmbeddedError(BaseModel):
    """The failure that OpenRouter reports in the body of a 200 response."""

    status_code: int = Field(
        validation_alias=AliasChoices(
            AliasPath("error", "code"), AliasPath("choices", 0, "error", "code")
        )
    )

"""The parts of the providers' responses that the server reads."""

import re
from datetime import UTC, date, datetime

from pydantic import AliasChoices, AliasPath, BaseModel, Field

# Most lists do not state a model's purpose, so other kinds are recognized by their id.
NON_CHAT_MODEL_ID = re.compile(
    r"embed|moderation|guard|whisper|tts|orpheus|transcribe|audio|realtime|image|dall-e|sora|ocr"
    r"|codex|computer-use|deep-research|babbage|davinci|turbo-instruct"
)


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
    shutdown_date: date | None = None

    @property
    def can_summarize(self) -> bool:
        return (
            self.has_chat_capability
            and (self.generation_methods is None or "generateContent" in self.generation_methods)
            and (self.shutdown_date is None or self.shutdown_date > datetime.now(UTC).date())
            and not NON_CHAT_MODEL_ID.search(self.id)
        )


class ModelList(BaseModel):
    models: list[ListedModel] = Field(validation_alias=AliasChoices("data", "models"))


class ContentBlock(BaseModel):
    type: str
    text: str = ""


class Completion(BaseModel):
    """An OpenAI-compatible chat completion or an Anthropic message."""

    content: str | list[ContentBlock] | None = Field(
        validation_alias=AliasChoices(AliasPath("choices", 0, "message", "content"), "content")
    )
    stop_reason: str | None = Field(
        default=None,
        validation_alias=AliasChoices(AliasPath("choices", 0, "finish_reason"), "stop_reason"),
    )

    @property
    def text(self) -> str:
        if isinstance(self.content, list):
            return "".join(block.text for block in self.content if block.type == "text")
        return self.content or ""


class EmbeddedError(BaseModel):
    """The failure that OpenRouter reports in the body of a 200 response."""

    status_code: int = Field(validation_alias=AliasPath("error", "code"))

"""Decides which of a provider's models to offer, and which one first."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime

from earshot.summaries.wire import ListedModel

# Most lists do not state a model's purpose or endpoint, so these are recognized by their id.
UNUSABLE_MODEL_ID = re.compile(
    r"embed|moderation|guard|whisper|tts|orpheus|transcribe|audio|realtime|image|dall-e|sora|ocr"
    r"|lyria|banana|robotics|\blive\b|search|babbage|davinci|turbo-instruct"
    # These need OpenAI's Responses API or Gemini's Interactions API.
    r"|^(gpt-|o\d).*-pro\b|codex|computer-use|antigravity|gemini-omni"
)
# Each provider's inexpensive general-purpose models, in order of preference. Most lists have no
# prices, and a pattern also matches next year's version.
DEFAULT_MODEL_PATTERNS = (
    r"(openai/)?gpt-[\d.]+o?-(luna|mini)",
    r"claude-.*haiku.*",
    r"claude-.*sonnet.*",
    # Gemini keeps listing old versions that answer 404 to newer accounts.
    r"gemini-flash-lite-latest",
    r"gemini-flash-latest",
    r"(google/)?gemini-[\d.]+-flash(-lite)?",
    r"mistral-small-latest",
    r"mistral-small-\d+",
    r"openai/gpt-oss-20b",
    r"deepseek-(.*flash|chat)",
    r".*\b(mini|nano|haiku|flash|lite|small|instant)\b.*",
)
# Longer numbers are dates.
VERSION_NUMBER = re.compile(r"(?<!\d)\d{1,2}(?!\d)")


def can_summarize(model: ListedModel) -> bool:
    return (
        model.is_active
        and model.has_chat_capability
        and (model.generation_methods is None or "generateContent" in model.generation_methods)
        and (model.shutdown_date is None or model.shutdown_date > datetime.now(UTC).date())
        and not UNUSABLE_MODEL_ID.search(model.id)
    )


def find_default_model(models: Sequence[ListedModel]) -> ListedModel | None:
    """Return the highest version among the matches of the first pattern that has any."""
    for pattern in DEFAULT_MODEL_PATTERNS:
        if matches := [model for model in models if re.fullmatch(pattern, model.id)]:
            return max(matches, key=lambda model: list(map(int, VERSION_NUMBER.findall(model.id))))
    return None

"""The supported model providers."""

from dataclasses import dataclass
from enum import StrEnum


class ProviderId(StrEnum):
    OPENAI = "openai"
    ANTHROPIC = "anthropic"
    GEMINI = "gemini"
    MISTRAL = "mistral"
    OPENROUTER = "openrouter"
    GROQ = "groq"
    DEEPSEEK = "deepseek"


@dataclass(frozen=True)
class Provider:
    name: str
    base_url: str


PROVIDERS = {
    ProviderId.OPENAI: Provider("OpenAI", "https://api.openai.com/v1"),
    ProviderId.ANTHROPIC: Provider("Anthropic", "https://api.anthropic.com/v1"),
    ProviderId.GEMINI: Provider("Gemini", "https://generativelanguage.googleapis.com/v1beta"),
    ProviderId.MISTRAL: Provider("Mistral", "https://api.mistral.ai/v1"),
    ProviderId.OPENROUTER: Provider("OpenRouter", "https://openrouter.ai/api/v1"),
    ProviderId.GROQ: Provider("Groq", "https://api.groq.com/openai/v1"),
    ProviderId.DEEPSEEK: Provider("DeepSeek", "https://api.deepseek.com"),
}

"""Fits the text of several articles into a model's context window."""

ARTICLE_SEPARATOR = "\n\n---\n\n"
# Bounds the cost of one summary, whatever the context window.
MAX_INPUT_CHARACTERS = 400_000
# Assumed where a provider's model list has no limit, as OpenAI's has none.
DEFAULT_CONTEXT_TOKENS = 128_000
MAX_OUTPUT_TOKENS = 8192
CHARACTERS_PER_TOKEN = 3
# The smallest context window that the providers list for a chat model.
MIN_CONTEXT_TOKENS = 4096
# Bounds the cost of splitting a text that consists of separators.
MAX_ARTICLE_COUNT = 1000


def estimate_input_characters(context_tokens: int | None) -> int:
    context_tokens = context_tokens or DEFAULT_CONTEXT_TOKENS
    input_tokens = max(context_tokens - MAX_OUTPUT_TOKENS, context_tokens // 2)
    return min(input_tokens * CHARACTERS_PER_TOKEN, MAX_INPUT_CHARACTERS)


def truncate_evenly(text: str, max_length: int) -> str:
    """Give each article an equal share of `max_length`; long ones get what short ones leave."""
    articles = text.split(ARTICLE_SEPARATOR, MAX_ARTICLE_COUNT - 1)
    remaining_length = max(max_length - len(ARTICLE_SEPARATOR) * (len(articles) - 1), 0)
    for index, article_length in enumerate(sorted(map(len, articles))):
        share = remaining_length // (len(articles) - index)
        if article_length > share:
            return ARTICLE_SEPARATOR.join(article[:share] for article in articles)[:max_length]
        remaining_length -= article_length
    return text[:max_length]

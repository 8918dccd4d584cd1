import re

import httpx
from pydantic import SecretStr

from earshot.concurrency import ConcurrencyLimiter
from earshot.errors import ApiError, ErrorCode
from earshot.settings import Settings
from earshot.summaries.clients import (
    AnthropicClient,
    GeminiClient,
    OpenRouterClient,
    ProviderClient,
)
from earshot.summaries.providers import PROVIDERS, ProviderId
from earshot.upstream import Upstream

TIMEOUT_SECONDS = 120
MAX_CONCURRENT_REQUESTS = 32
KEY_PATTERN = re.compile(r"[!-~]{1,512}")
CLIENT_CLASS_BY_PROVIDER: dict[ProviderId, type[ProviderClient]] = {
    ProviderId.ANTHROPIC: AnthropicClient,
    ProviderId.GEMINI: GeminiClient,
    ProviderId.OPENROUTER: OpenRouterClient,
}


class ProviderClientFactory:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._base_urls = settings.provider_base_urls
        self._limiter = ConcurrencyLimiter(MAX_CONCURRENT_REQUESTS)

    def create_client(self, provider_id: ProviderId, key: SecretStr) -> ProviderClient:
        if not KEY_PATTERN.fullmatch(key.get_secret_value()):
            message = "X-Provider-Key must have 1 to 512 visible ASCII characters."
            raise ApiError(ErrorCode.KEY_REJECTED, message)
        provider = PROVIDERS[provider_id]
        upstream = Upstream(
            self._http_client,
            name=provider.name,
            base_url=str(self._base_urls.get(provider_id, provider.base_url)),
            timeout_seconds=TIMEOUT_SECONDS,
            unavailable_code=ErrorCode.PROVIDER_UNAVAILABLE,
            limiter=self._limiter,
        )
        return CLIENT_CLASS_BY_PROVIDER.get(provider_id, ProviderClient)(upstream, key)

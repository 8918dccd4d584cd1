import re
from collections.abc import Callable
from typing import Annotated

from fastapi import Depends, Header
from pydantic import SecretStr

from earshot.errors import ApiError, ErrorCode
from earshot.settings import SettingsDep
from earshot.summaries.clients import (
    AnthropicClient,
    GeminiClient,
    OpenRouterClient,
    ProviderClient,
)
from earshot.summaries.providers import PROVIDERS, ProviderId
from earshot.upstream import Upstream, UpstreamClientDep

ClientFactory = Callable[[ProviderId], ProviderClient]

TIMEOUT_SECONDS = 120
KEY_PATTERN = re.compile(r"[!-~]{1,512}")
CLIENT_CLASS_BY_PROVIDER: dict[ProviderId, type[ProviderClient]] = {
    ProviderId.ANTHROPIC: AnthropicClient,
    ProviderId.GEMINI: GeminiClient,
    ProviderId.OPENROUTER: OpenRouterClient,
}


async def get_provider_key(key: Annotated[SecretStr, Header(alias="X-Provider-Key")]) -> SecretStr:
    if not KEY_PATTERN.fullmatch(key.get_secret_value()):
        message = "X-Provider-Key must have 1 to 512 visible ASCII characters."
        raise ApiError(ErrorCode.KEY_REJECTED, message)
    return key


async def get_client_factory(
    key: Annotated[SecretStr, Depends(get_provider_key)],
    settings: SettingsDep,
    upstream_client: UpstreamClientDep,
) -> ClientFactory:
    def create_client(provider_id: ProviderId) -> ProviderClient:
        provider = PROVIDERS[provider_id]
        upstream = Upstream(
            upstream_client,
            name=provider.name,
            base_url=str(settings.provider_base_urls.get(provider_id, provider.base_url)),
            timeout_seconds=TIMEOUT_SECONDS,
            unavailable_code=ErrorCode.PROVIDER_UNAVAILABLE,
        )
        return CLIENT_CLASS_BY_PROVIDER.get(provider_id, ProviderClient)(upstream, key)

    return create_client


ClientFactoryDep = Annotated[ClientFactory, Depends(get_client_factory)]

from typing import Annotated

from fastapi import APIRouter, Header, Path
from pydantic import SecretStr

from earshot.dependencies import ServicesDep
from earshot.summaries.providers import PROVIDERS, ProviderId
from earshot.summaries.schemas import (
    ModelResponse,
    ProviderResponse,
    SummarizeRequest,
    SummarizeResponse,
)
from earshot.summaries.service import generate_summary, list_summary_models

router = APIRouter(tags=["summaries"])

ProviderIdPath = Annotated[ProviderId, Path(alias="providerId")]
ProviderKeyHeader = Annotated[SecretStr, Header(alias="X-Provider-Key")]


@router.get("/providers")
async def list_providers() -> list[ProviderResponse]:
    """List the model providers for which a user can supply a key."""
    return [
        ProviderResponse(id=provider_id, name=provider.name)
        for provider_id, provider in PROVIDERS.items()
    ]


@router.get("/providers/{providerId}/models")
async def list_models(
    provider_id: ProviderIdPath, key: ProviderKeyHeader, services: ServicesDep
) -> list[ModelResponse]:
    """List the models that can summarize, an inexpensive one first. This also verifies the key."""
    return await list_summary_models(services.providers.create_client(provider_id, key))


@router.post("/summarize")
async def summarize_text(
    request: SummarizeRequest, key: ProviderKeyHeader, services: ServicesDep
) -> SummarizeResponse:
    """Return a summary of `text` that is written to be heard. Nothing is stored."""
    client = services.providers.create_client(request.provider, key)
    return SummarizeResponse(text=await generate_summary(client, request.model, request.text))

from typing import Annotated

from fastapi import APIRouter, Path

from earshot.summaries.dependencies import ClientFactoryDep
from earshot.summaries.providers import PROVIDERS, ProviderId
from earshot.summaries.schemas import (
    ModelResponse,
    ProviderResponse,
    SummarizeRequest,
    SummarizeResponse,
)
from earshot.summaries.service import generate_summary, list_summary_models

router = APIRouter(tags=["summaries"])


@router.get("/providers")
async def list_providers() -> list[ProviderResponse]:
    """List the model providers for which a user can supply a key."""
    return [
        ProviderResponse(id=provider_id, name=provider.name)
        for provider_id, provider in PROVIDERS.items()
    ]


@router.get("/providers/{providerId}/models")
async def list_models(
    provider_id: Annotated[ProviderId, Path(alias="providerId")], create_client: ClientFactoryDep
) -> list[ModelResponse]:
    """List the models that can summarize. This also verifies the key."""
    return await list_summary_models(create_client(provider_id))


@router.post("/summarize")
async def summarize_text(
    request: SummarizeRequest, create_client: ClientFactoryDep
) -> SummarizeResponse:
    """Return a summary of `text` that is written to be heard. Nothing is stored."""
    client = create_client(request.provider)
    return SummarizeResponse(text=await generate_summary(client, request.model, request.text))

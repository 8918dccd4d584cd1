from fastapi import APIRouter

from earshot.translation.schemas import TranslateRequest, TranslateResponse
from earshot.translation.service import TranslationServiceDep

router = APIRouter(tags=["translation"])


@router.post("/translate")
async def translate_html(
    request: TranslateRequest, service: TranslationServiceDep
) -> TranslateResponse:
    """Return `html` in the `target` language, sanitized and with its structure unchanged."""
    html = await service.get_translation(request.html, request.source, request.target)
    return TranslateResponse(html=html)

from fastapi import APIRouter

from earshot.dependencies import ServicesDep
from earshot.errors import ApiError, ErrorCode
from earshot.translation.schemas import TranslateRequest, TranslateResponse

router = APIRouter(tags=["translation"])


@router.post("/translate")
async def translate_html(request: TranslateRequest, services: ServicesDep) -> TranslateResponse:
    """Return `html` in the `target` language, sanitized and with its structure unchanged."""
    if services.translation is None:
        raise ApiError(ErrorCode.TRANSLATION_NOT_CONFIGURED, "TRANSLATION_ENGINE_URL is not set.")
    html = await services.translation.get_translation(request.html, request.source, request.target)
    return TranslateResponse(html=html)

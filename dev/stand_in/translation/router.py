"""A translation engine with LibreTranslate's protocol."""

from typing import Literal

from fastapi import APIRouter, Response, status
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from stand_in.translation.translator import translate_html, translate_text

LANGUAGE_CODES = {
    *("ar", "cs", "da", "de", "el", "en", "es", "fi", "fr", "he"),
    *("hi", "hu", "id", "it", "ja", "ko", "nb", "nl", "pl", "pt"),
    *("pt-BR", "ro", "ru", "sv", "th", "tr", "uk", "vi", "zh-Hans", "zh-Hant"),
}

router = APIRouter(prefix="/translation")


class TranslationRequest(BaseModel):
    q: str | list[str]
    source: str
    target: str
    format: Literal["text", "html"] = "text"


@router.post("/translate")
def create_translation(request: TranslationRequest) -> Response:
    for code in (request.source, request.target):
        if code not in (*LANGUAGE_CODES, "auto"):
            return JSONResponse({"error": f"{code} is not supported"}, status.HTTP_400_BAD_REQUEST)
    translate = translate_html if request.format == "html" else translate_text
    if isinstance(request.q, str):
        return JSONResponse({"translatedText": translate(request.q, request.target)})
    return JSONResponse({"translatedText": [translate(text, request.target) for text in request.q]})

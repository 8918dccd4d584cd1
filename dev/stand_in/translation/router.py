"""A translation engine with LibreTranslate's protocol."""

from typing import Literal

from fastapi import APIRouter, Response, status
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from stand_in.content_files import CONTENT_DIRECTORY, read_toml
from stand_in.translation.translator import detect_language, translate_html, translate_text

LANGUAGE_NAMES = read_toml(CONTENT_DIRECTORY / "languages.toml")

router = APIRouter(prefix="/translation")


class TranslationRequest(BaseModel):
    q: str | list[str]
    source: str
    target: str
    format: Literal["text", "html"] = "text"


@router.get("/languages")
def list_languages() -> list[dict[str, object]]:
    return [
        {"code": code, "name": name, "targets": list(LANGUAGE_NAMES)}
        for code, name in LANGUAGE_NAMES.items()
    ]


@router.post("/translate")
def create_translation(request: TranslationRequest) -> Response:
    if request.source != "auto" and request.source not in LANGUAGE_NAMES:
        return build_unsupported_language_response(request.source)
    if request.target not in LANGUAGE_NAMES:
        return build_unsupported_language_response(request.target)
    if isinstance(request.q, list):
        return JSONResponse(translate_batch(request.q, request))
    batch = translate_batch([request.q], request)
    return JSONResponse({field: values[0] for field, values in batch.items()})


def translate_batch(texts: list[str], request: TranslationRequest) -> dict[str, list[object]]:
    translate = translate_html if request.format == "html" else translate_text
    batch: dict[str, list[object]] = {
        "translatedText": [translate(text, request.target) for text in texts]
    }
    if request.source == "auto":
        batch["detectedLanguage"] = [
            {"language": detect_language(text), "confidence": 90} for text in texts
        ]
    return batch


def build_unsupported_language_response(code: str) -> Response:
    return JSONResponse({"error": f"{code} is not supported"}, status.HTTP_400_BAD_REQUEST)

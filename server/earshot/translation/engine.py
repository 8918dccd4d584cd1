import re
from http import HTTPStatus

import httpx
from pydantic import BaseModel, Field

from earshot.concurrency import ConcurrencyLimiter
from earshot.errors import ApiError, ErrorCode
from earshot.settings import Settings
from earshot.upstream import Upstream

TIMEOUT_SECONDS = 90
# The engine returns 400 for several errors and distinguishes them only by these messages.
UNSUPPORTED_LANGUAGE_MARKERS = ("is not supported", "is not available as a target")
# The engine unescapes its output once, which would turn these into a tag or end an attribute.
MARKUP_ENTITY = re.compile(r"&(lt;(?=[A-Za-z/!?])|quot;)")


class EngineTranslation(BaseModel):
    translated_text: str = Field(alias="translatedText", min_length=1)


class TranslationEngine:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._upstream = Upstream(
            http_client,
            name="the translation engine",
            base_url=str(settings.translation_engine_url),
            timeout_seconds=TIMEOUT_SECONDS,
            unavailable_code=ErrorCode.TRANSLATION_UNAVAILABLE,
            limiter=ConcurrencyLimiter(settings.engine_concurrency),
        )
        self._api_key = settings.translation_engine_api_key

    async def translate_html(self, html: str, source: str, target: str) -> str:
        """Return the engine's output, which is not sanitized."""
        escaped_html = MARKUP_ENTITY.sub(r"&amp;\1", html)
        body = {"q": escaped_html, "source": source, "target": target, "format": "html"}
        if self._api_key:
            body["api_key"] = self._api_key.get_secret_value()
        response = await self._upstream.send_request("POST", "/translate", json=body)
        if response.status_code == HTTPStatus.BAD_REQUEST and any(
            marker in response.text for marker in UNSUPPORTED_LANGUAGE_MARKERS
        ):
            message = f"The engine cannot translate source={source} to target={target}."
            raise ApiError(ErrorCode.UNSUPPORTED_LANGUAGE, message)
        return self._upstream.parse_response(response, EngineTranslation).translated_text

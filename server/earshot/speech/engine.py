from contextlib import nullcontext

import httpx

from earshot.concurrency import ConcurrencyLimiter
from earshot.errors import ErrorCode
from earshot.settings import Settings
from earshot.speech.wav import scale_sample_rate
from earshot.upstream import Upstream

TIMEOUT_SECONDS = 30
# The audio of a longer text takes tens of megabytes. The app sends single sentences.
MAX_SHORT_TEXT_LENGTH = 1000
MAX_CONCURRENT_LONG_TEXTS = 2


class SpeechEngine:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._upstream = Upstream(
            http_client,
            name="the speech engine",
            # Engines document their address both with and without the version.
            base_url=str(settings.speech_engine_url).rstrip("/").removesuffix("/v1"),
            timeout_seconds=TIMEOUT_SECONDS,
            unavailable_code=ErrorCode.SPEECH_UNAVAILABLE,
            limiter=ConcurrencyLimiter(settings.engine_concurrency),
        )
        self._long_text_limiter = ConcurrencyLimiter(MAX_CONCURRENT_LONG_TEXTS)
        self._model = settings.speech_engine_model
        api_key = settings.speech_engine_api_key
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}

    async def synthesize_speech(self, text: str, voice_id: str, pitch: float) -> bytes:
        # The protocol has no pitch field. Speech that is synthesized slower and played at a higher
        # sample rate keeps its duration and rises in pitch.
        body = {
            "model": self._model,
            "voice": voice_id,
            "input": text,
            "speed": 1 / pitch,
            "response_format": "wav",
        }
        is_long = len(text) > MAX_SHORT_TEXT_LENGTH
        async with self._long_text_limiter.acquire_slot() if is_long else nullcontext():
            response = await self._upstream.send_request(
                "POST", "/v1/audio/speech", headers=self._headers, json=body
            )
        self._upstream.require_success(response)
        return scale_sample_rate(response.content, pitch)

from typing import Annotated

from fastapi import Depends

from earshot.errors import ApiError, ErrorCode
from earshot.settings import Settings, SettingsDep
from earshot.speech.wav import scale_sample_rate
from earshot.upstream import Upstream, UpstreamClientDep

TIMEOUT_SECONDS = 30


class SpeechEngine:
    def __init__(self, upstream: Upstream, settings: Settings) -> None:
        self.voices = settings.speech_voices
        self._upstream = upstream
        self._model = settings.speech_engine_model
        api_key = settings.speech_engine_api_key
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}

    async def synthesize_speech(self, text: str, voice_id: str, pitch: float) -> bytes:
        if all(voice.id != voice_id for voice in self.voices):
            raise ApiError(ErrorCode.UNKNOWN_VOICE, f"Voice {voice_id!r} is not configured.")
        # The protocol has no pitch field. Speech that is synthesized slower and played at a higher
        # sample rate keeps its duration and rises in pitch.
        body = {
            "model": self._model,
            "voice": voice_id,
            "input": text,
            "speed": 1 / pitch,
            "response_format": "wav",
        }
        response = await self._upstream.send_request(
            "POST", "/v1/audio/speech", headers=self._headers, json=body
        )
        self._upstream.require_success(response)
        return scale_sample_rate(response.content, pitch)


async def get_speech_engine(settings: SettingsDep, client: UpstreamClientDep) -> SpeechEngine:
    if settings.speech_engine_url is None:
        raise ApiError(ErrorCode.SPEECH_NOT_CONFIGURED, "SPEECH_ENGINE_URL is not set.")
    upstream = Upstream(
        client,
        name="the speech engine",
        # Engines document their address both with and without the version.
        base_url=str(settings.speech_engine_url).rstrip("/").removesuffix("/v1"),
        timeout_seconds=TIMEOUT_SECONDS,
        unavailable_code=ErrorCode.SPEECH_UNAVAILABLE,
    )
    return SpeechEngine(upstream, settings)


SpeechEngineDep = Annotated[SpeechEngine, Depends(get_speech_engine)]

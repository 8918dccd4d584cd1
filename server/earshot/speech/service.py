from datetime import timedelta

from earshot.errors import ApiError, ErrorCode
from earshot.rate_limiting.limiter import Limit, RateLimiter
from earshot.settings import Settings
from earshot.single_flight import SingleFlight
from earshot.speech.engine import SpeechEngine


class SpeechService:
    def __init__(self, engine: SpeechEngine, rate_limiter: RateLimiter, settings: Settings) -> None:
        self.voices = settings.speech_voices
        self._engine = engine
        self._rate_limiter = rate_limiter
        self._budget = Limit("speech", settings.speech_characters_per_day, timedelta(days=1))
        self._single_flight = SingleFlight[bytes]()

    async def synthesize_speech(self, text: str, voice_id: str, pitch: float) -> bytes:
        if all(voice.id != voice_id for voice in self.voices):
            raise ApiError(ErrorCode.UNKNOWN_VOICE, f"Voice {voice_id!r} is not configured.")
        async with self._rate_limiter.charge_budget(self._budget, len(text)):
            return await self._single_flight.run_operation(
                (text, voice_id, pitch),
                lambda: self._engine.synthesize_speech(text, voice_id, pitch),
            )

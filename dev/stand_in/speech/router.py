"""A speech engine with the `/v1/audio/speech` protocol. It always answers with WAV."""

from fastapi import APIRouter, HTTPException, Response, status
from pydantic import BaseModel, Field

from stand_in.speech.audio import (
    ESPEAK_SAMPLE_RATE,
    ESPEAK_SAMPLE_WIDTH,
    encode_wav,
    synthesize_speech,
)

ESPEAK_VOICES = {
    "alder": "en-gb",
    "juniper": "en-us+f3",
    "linden": "de",
    "olivier": "fr-fr",
    "encina": "es+f3",
}

router = APIRouter(prefix="/speech/v1")


class SpeechRequest(BaseModel):
    model: str
    voice: str
    input: str = Field(min_length=1, max_length=4096)
    speed: float = Field(default=1, ge=0.25, le=4)


@router.post("/audio/speech")
def create_speech(request: SpeechRequest) -> Response:
    if request.voice not in ESPEAK_VOICES:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, f"Unknown voice {request.voice!r}")
    frames = synthesize_speech(request.input, ESPEAK_VOICES[request.voice], request.speed)
    audio = encode_wav(frames, sample_rate=ESPEAK_SAMPLE_RATE, sample_width=ESPEAK_SAMPLE_WIDTH)
    return Response(audio, media_type="audio/wav")

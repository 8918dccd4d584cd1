from typing import Annotated

from fastapi import APIRouter, Depends, Response

from earshot.dependencies import ServicesDep
from earshot.errors import ApiError, ErrorCode
from earshot.schemas import describe_binary_response
from earshot.speech.schemas import SpeechRequest, VoiceResponse
from earshot.speech.service import SpeechService

WAV_MEDIA_TYPE = "audio/wav"

router = APIRouter(tags=["speech"])


async def get_speech_service(services: ServicesDep) -> SpeechService:
    if services.speech is None:
        raise ApiError(ErrorCode.SPEECH_NOT_CONFIGURED, "SPEECH_ENGINE_URL is not set.")
    return services.speech


SpeechServiceDep = Annotated[SpeechService, Depends(get_speech_service)]


@router.get("/voices")
async def list_voices(service: SpeechServiceDep) -> list[VoiceResponse]:
    """List the online voices; fail with `speechNotConfigured` if the server has no engine."""
    return [VoiceResponse.model_validate(voice) for voice in service.voices]


@router.post("/speech", response_class=Response, responses=describe_binary_response(WAV_MEDIA_TYPE))
async def synthesize_speech(request: SpeechRequest, service: SpeechServiceDep) -> Response:
    """Return `text` spoken at normal speed, as a WAV file."""
    audio = await service.synthesize_speech(request.text, request.voice_id, request.pitch)
    return Response(audio, media_type=WAV_MEDIA_TYPE)

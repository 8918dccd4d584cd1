from typing import Annotated

from pydantic import Field, StringConstraints

from earshot.schemas import ApiModel


class VoiceResponse(ApiModel):
    id: str
    name: str
    locale: str


class SpeechRequest(ApiModel):
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4096)]
    voice_id: str = Field(max_length=200)
    pitch: float = Field(default=1, ge=0.5, le=2)

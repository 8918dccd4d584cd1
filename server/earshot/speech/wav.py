import logging
import struct
import wave
from io import BytesIO

from earshot.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def scale_sample_rate(content: bytes, factor: float) -> bytes:
    """Return the WAV file `content` with its sample rate multiplied by `factor`.

    The new header has the true length, which a streaming engine's header lacks.
    """
    output = BytesIO()
    try:
        with wave.open(BytesIO(content), "rb") as reader, wave.open(output, "wb") as writer:
            writer.setnchannels(reader.getnchannels())
            writer.setsampwidth(reader.getsampwidth())
            writer.setframerate(reader.getframerate() * factor)
            writer.writeframes(reader.readframes(reader.getnframes()))
    except (wave.Error, struct.error, EOFError, RuntimeError) as error:
        message = "The speech engine's response is not a PCM WAV file."
        logger.warning(message)
        raise ApiError(ErrorCode.SPEECH_UNAVAILABLE, message) from error
    return output.getvalue()

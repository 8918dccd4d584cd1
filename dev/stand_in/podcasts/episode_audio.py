"""Episode audio: the spoken script, looped, as 8-bit WAV to keep it small."""

from array import array
from functools import cache

from stand_in.podcasts.models import Episode, parse_seconds
from stand_in.sentences import split_sentences
from stand_in.speech.audio import ESPEAK_SAMPLE_RATE, encode_wav, synthesize_speech

SAMPLE_RATE = 8000
SILENT_SAMPLE = 128
WAV_HEADER_SIZE = 44


def render_episode_audio(episode: Episode) -> bytes:
    loop = b"".join(synthesize_sentence(sentence) for _, sentence in list_sentences(episode))
    frame_count = count_frames(episode)
    frames = loop * (frame_count // len(loop) + 1)
    return encode_wav(frames[:frame_count], sample_rate=SAMPLE_RATE, sample_width=1)


def list_sentences(episode: Episode, host: str = "") -> list[tuple[str, str]]:
    """Return the speaker and text of each sentence in the script of `episode`."""
    turns = [(host, f"{episode.title}. {episode.summary}"), *episode.dialogue]
    return [(speaker, sentence) for speaker, text in turns for sentence in split_sentences(text)]


def get_audio_size(episode: Episode) -> int:
    return WAV_HEADER_SIZE + count_frames(episode)


def count_frames(episode: Episode) -> int:
    return parse_seconds(episode.duration) * SAMPLE_RATE


@cache
def synthesize_sentence(text: str) -> bytes:
    """Return `text` and one second of silence as unsigned 8-bit frames at `SAMPLE_RATE`."""
    samples = array("h", synthesize_speech(text, "en-gb"))
    speech = bytes(
        samples[index * ESPEAK_SAMPLE_RATE // SAMPLE_RATE] // 256 + SILENT_SAMPLE
        for index in range(len(samples) * SAMPLE_RATE // ESPEAK_SAMPLE_RATE)
    )
    return speech + bytes([SILENT_SAMPLE]) * SAMPLE_RATE

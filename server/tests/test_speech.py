import json
import wave
from io import BytesIO

import httpx
import pytest

from tests.media import SAMPLE_RATE, build_wav
from tests.responses import get_error

VOICE = {"id": "alder", "name": "Alder", "locale": "en-GB"}
SPEECH_REQUEST = {"text": "The ferry returns.", "voiceId": "alder"}
PITCHES = [0.5, 1, 1.25, 2]


def read_wav_parameters(response):
    with wave.open(BytesIO(response.content)) as reader:
        return reader.getparams()


@pytest.fixture
def setting_overrides():
    return {
        "speech_engine_url": "http://speech.test/v1",
        "speech_engine_api_key": "engine-key",
        "speech_voices": [VOICE],
    }


@pytest.fixture(autouse=True)
def engine(respx_mock):
    def speak_one_second(request):
        return httpx.Response(200, content=build_wav(1 / json.loads(request.content)["speed"]))

    return respx_mock.post("http://speech.test/v1/audio/speech").mock(side_effect=speak_one_second)


async def test_lists_the_configured_voices(client):
    assert (await client.get("/voices")).json() == [VOICE]


async def test_sends_the_text_to_the_engine(client, engine):
    await client.post("/speech", json=SPEECH_REQUEST)

    request = engine.calls.last.request
    assert request.headers["Authorization"] == "Bearer engine-key"
    assert json.loads(request.content) == {
        "model": "tts-1",
        "voice": "alder",
        "input": "The ferry returns.",
        "speed": 1,
        "response_format": "wav",
    }


@pytest.mark.parametrize("pitch", PITCHES)
async def test_scales_the_sample_rate_by_the_pitch(client, pitch):
    response = await client.post("/speech", json={**SPEECH_REQUEST, "pitch": pitch})

    assert read_wav_parameters(response).framerate == SAMPLE_RATE * pitch


@pytest.mark.parametrize("pitch", PITCHES)
async def test_keeps_the_duration_at_any_pitch(client, pitch):
    response = await client.post("/speech", json={**SPEECH_REQUEST, "pitch": pitch})

    parameters = read_wav_parameters(response)
    assert parameters.nframes / parameters.framerate == 1


async def test_writes_the_length_that_a_streamed_header_lacks(client, engine):
    content = bytearray(build_wav(1))
    content[4:8] = content[40:44] = b"\xff\xff\xff\xff"
    engine.mock(return_value=httpx.Response(200, content=bytes(content)))

    response = await client.post("/speech", json=SPEECH_REQUEST)

    assert read_wav_parameters(response).nframes == SAMPLE_RATE


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.Response(500),
        httpx.Response(200),
        httpx.Response(200, text="not a WAV file"),
        httpx.ConnectError,
    ],
)
async def test_reports_an_engine_failure(client, engine, outcome):
    engine.mock(side_effect=[outcome])

    response = await client.post("/speech", json=SPEECH_REQUEST)

    assert get_error(response) == (502, "speechUnavailable")


@pytest.mark.parametrize(
    ("status_code", "expected_cause"),
    [(401, "the speech engine returned HTTP 401"), (200, "not a PCM WAV file")],
)
async def test_logs_the_cause_of_an_engine_failure(
    client, engine, caplog, status_code, expected_cause
):
    engine.mock(return_value=httpx.Response(status_code))

    await client.post("/speech", json=SPEECH_REQUEST)

    assert expected_cause in caplog.text


@pytest.mark.parametrize("offset", [17, 27], ids=["chunk size", "sample rate"])
async def test_reports_a_corrupted_header(client, engine, offset):
    content = bytearray(build_wav(1))
    content[offset] = 255
    engine.mock(return_value=httpx.Response(200, content=bytes(content)))

    response = await client.post("/speech", json=SPEECH_REQUEST)

    assert get_error(response) == (502, "speechUnavailable")


async def test_rejects_an_unknown_voice(client):
    response = await client.post("/speech", json={**SPEECH_REQUEST, "voiceId": "birch"})

    assert get_error(response) == (422, "unknownVoice")


@pytest.mark.parametrize(
    "change", [{"text": " "}, {"text": "a" * 4097}, {"pitch": 0}, {"pitch": "NaN"}]
)
async def test_rejects_a_value_out_of_range(client, change):
    response = await client.post("/speech", json={**SPEECH_REQUEST, **change})

    assert get_error(response) == (422, "invalidRequest")


@pytest.mark.parametrize("setting_overrides", [{}])
@pytest.mark.parametrize(("method", "route"), [("GET", "/voices"), ("POST", "/speech")])
async def test_reports_an_unconfigured_engine(client, method, route):
    response = await client.request(method, route, json=SPEECH_REQUEST)

    assert get_error(response) == (501, "speechNotConfigured")

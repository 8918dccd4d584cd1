"""Large values must be freed by reference counting, since their size triggers no collection."""

import gc
import tracemalloc

import pytest

from tests.media import build_wav

LARGE_SIZE = 4_000_000


@pytest.fixture
def setting_overrides(publisher):
    publisher.add_response("/v1/audio/speech", build_wav(duration_seconds=200))
    voices = [{"id": "alder", "name": "Alder", "locale": "en-GB"}]
    return {"speech_engine_url": f"http://{publisher.host}", "speech_voices": voices}


@pytest.mark.parametrize(
    ("route", "body"),
    [
        ("/speech", {"text": "The ferry returns.", "voiceId": "alder"}),
        ("/summarize", {"text": "a" * LARGE_SIZE}),
        ("/extract", {"url": "https://harborpost.test/", "html": "a" * LARGE_SIZE}),
    ],
    ids=["engine response", "invalid request", "failed request"],
)
async def test_keeps_no_large_value_after_a_request(client, route, body):
    request = client.build_request("POST", route, json=body)
    gc.disable()
    tracemalloc.start()
    try:
        response = await client.send(request, stream=True)
        # The event loop refers to the last result until it has run another step.
        await client.get("/health")
        retained_bytes, _peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()
        gc.enable()

    assert retained_bytes - int(response.headers["Content-Length"]) < LARGE_SIZE

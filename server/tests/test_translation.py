import json
from html import unescape

import httpx
import pytest

from earshot.translation.languages import get_engine_code
from tests.responses import get_error


@pytest.fixture
def setting_overrides():
    return {
        "translation_engine_url": "http://translation.test",
        "translation_engine_api_key": "engine-key",
    }


@pytest.fixture(autouse=True)
def engine(respx_mock):
    def translate_word(request):
        html = unescape(json.loads(request.content)["q"])
        return httpx.Response(200, json={"translatedText": html.replace("Ferry", "Fähre")})

    return respx_mock.post("http://translation.test/translate").mock(side_effect=translate_word)


def request_translation(client, **fields):
    return client.post("/translate", json={"html": "<p>Ferry</p>", "target": "de", **fields})


def get_request_body(engine):
    return json.loads(engine.calls.last.request.content)


async def test_keeps_the_structure_of_an_extracted_article(client):
    html = (
        '<figure><img src="https://harborpost.test/a.jpg" data-image-id="0a">'
        "<figcaption>Ferry</figcaption></figure>"
        '<aside data-block="related" data-skip-tts=""><ul><li>'
        '<a href="https://harborpost.test/b">Ferry</a></li></ul></aside>'
    )

    response = await request_translation(client, html=html)

    assert response.json() == {"html": html.replace("Ferry", "Fähre")}


async def test_sends_no_comment_to_the_engine(client, engine):
    await request_translation(client, html="<!-- note --><p>Ferry</p>")

    assert get_request_body(engine)["q"] == "<p>Ferry</p>"


async def test_excludes_preformatted_text_from_translation(client, engine):
    await request_translation(client, html="<pre>exit</pre>")

    assert get_request_body(engine)["q"] == '<pre translate="no">exit</pre>'


async def test_sends_a_libretranslate_request(client, engine):
    await request_translation(client)

    assert get_request_body(engine) == {
        "q": "<p>Ferry</p>",
        "source": "auto",
        "target": "de",
        "format": "html",
        "api_key": "engine-key",
    }


@pytest.mark.parametrize(
    "html",
    [
        "<pre>List&lt;String&gt; names</pre>",
        "<p>Remove the &lt;script&gt; element first.</p>",
        '<img alt="The &quot;Gull&quot; at sea" src="https://harborpost.test/a.jpg">',
    ],
)
async def test_keeps_escaped_text_that_resembles_markup(client, html):
    assert (await request_translation(client, html=html)).json() == {"html": html}


async def test_sanitizes_the_output_of_the_engine(client, engine):
    html = '<p onclick="run()">Fähre<script>run()</script></p>'
    engine.mock(return_value=httpx.Response(200, json={"translatedText": html}))

    assert (await request_translation(client)).json() == {"html": "<p>Fähre</p>"}


async def test_serves_a_repeated_request_from_the_cache(client, engine):
    await request_translation(client)

    response = await request_translation(client)

    assert (response.json(), engine.call_count) == ({"html": "<p>Fähre</p>"}, 1)


@pytest.mark.parametrize("change", [{"target": "fr"}, {"source": "nl"}, {"html": "<p>Tide</p>"}])
async def test_caches_different_requests_separately(client, engine, change):
    await request_translation(client)

    await request_translation(client, **change)

    assert engine.call_count == 2


async def test_reports_an_unsupported_language(client, engine):
    engine.mock(return_value=httpx.Response(400, json={"error": "xx is not supported"}))

    assert get_error(await request_translation(client, target="xx")) == (422, "unsupportedLanguage")


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.Response(400, json={"error": "Please contact the server operator to get an API key"}),
        httpx.Response(403, json={"error": "Invalid API key"}),
        httpx.Response(200, text="not JSON"),
        httpx.Response(200, json={"translatedText": ""}),
        httpx.ReadError,
    ],
)
async def test_reports_an_engine_failure(client, engine, outcome):
    engine.mock(side_effect=[outcome])

    assert get_error(await request_translation(client)) == (502, "translationUnavailable")


@pytest.mark.parametrize("change", [{"html": ""}, {"target": "German"}, {"source": ""}])
async def test_rejects_an_invalid_field(client, change):
    assert get_error(await request_translation(client, **change)) == (422, "invalidRequest")


@pytest.mark.parametrize("setting_overrides", [{}])
async def test_reports_an_unconfigured_engine(client):
    assert get_error(await request_translation(client)) == (501, "translationNotConfigured")


@pytest.mark.parametrize(
    ("language_tag", "expected_code"),
    [
        ("de-AT", "de"),
        ("pt_br", "pt-BR"),
        ("pt-PT", "pt"),
        ("zh-CN", "zh-Hans"),
        ("zh-Hant-TW", "zh-Hant"),
        ("no", "nb"),
    ],
)
def test_maps_a_language_tag_to_the_engine_code(language_tag, expected_code):
    assert get_engine_code(language_tag) == expected_code

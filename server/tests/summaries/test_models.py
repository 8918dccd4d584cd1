import pytest

from tests.responses import get_error
from tests.summaries.requests import KEY, request_models


async def test_lists_the_seven_providers(client):
    response = await client.get("/providers")

    names = [provider["name"] for provider in response.json()]
    assert names == ["OpenAI", "Anthropic", "Gemini", "Mistral", "OpenRouter", "Groq", "DeepSeek"]


@pytest.mark.parametrize(
    ("provider", "fields", "expected_characters"),
    [
        ("openai", {}, 359_424),
        ("anthropic", {"max_input_tokens": None, "capabilities": None}, 359_424),
        ("anthropic", {"max_input_tokens": 1_000_000}, 400_000),
        ("mistral", {"max_context_length": 32_768}, 73_728),
        ("openrouter", {"context_length": 32_768}, 73_728),
        ("groq", {"context_window": 8192}, 12_288),
        ("deepseek", {"context_window": 32_768}, 73_728),
    ],
)
async def test_derives_the_input_limit(client, respx_mock, provider, fields, expected_characters):
    respx_mock.get(host=f"{provider}.test").respond(json={"data": [{"id": "small", **fields}]})

    response = await request_models(client, provider)

    assert response.json() == [
        {"id": "small", "name": "small", "maxInputCharacters": expected_characters}
    ]


async def test_reads_the_native_list_of_gemini(client, respx_mock):
    model = {
        "name": "models/small",
        "displayName": "Small",
        "inputTokenLimit": 32_768,
        "supportedGenerationMethods": ["generateContent"],
    }
    route = respx_mock.get("http://gemini.test/models", headers={"x-goog-api-key": KEY})
    route.respond(json={"models": [model]})

    response = await request_models(client, "gemini")

    assert response.json() == [{"id": "small", "name": "Small", "maxInputCharacters": 73_728}]


@pytest.mark.parametrize(
    "model",
    [
        {"id": "text-embedding-large"},
        {"id": "retired", "shutdown_date": "2020-01-01"},
        {"id": "classifier", "capabilities": {"completion_chat": False}},
        {"id": "video", "supportedGenerationMethods": ["predictLongRunning"]},
        {"id": "small-alias", "name": "small"},
    ],
    ids=lambda model: model["id"],
)
async def test_omits_an_unusable_or_duplicate_model(client, respx_mock, model):
    respx_mock.get().respond(json={"data": [{"id": "small"}, model]})

    response = await request_models(client, "mistral")

    assert [listed_model["id"] for listed_model in response.json()] == ["small"]


async def test_verifies_an_openrouter_key_although_its_list_is_public(client, respx_mock):
    respx_mock.get("http://openrouter.test/key").respond(401)

    assert get_error(await request_models(client, "openrouter")) == (401, "keyRejected")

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
        {"id": "expired", "expiration_date": "2020-01-01"},
        {"id": "inactive", "active": False},
        {"id": "o3-pro"},
        {"id": "gpt-5-pro-2025-10-06"},
        {"id": "o4-mini-deep-research"},
        {"id": "gemini-omni-flash-preview"},
        {"id": "small-alias", "name": "small"},
    ],
    ids=lambda model: model["id"],
)
async def test_omits_an_unusable_or_duplicate_model(client, respx_mock, model):
    respx_mock.get().respond(json={"data": [{"id": "small"}, model]})

    response = await request_models(client, "mistral")

    assert [listed_model["id"] for listed_model in response.json()] == ["small"]


@pytest.mark.parametrize("model_id", ["gemini-2.5-pro", "deepseek-v4-pro", "openai/gpt-5-pro"])
async def test_offers_a_pro_model_that_has_chat_completions(client, respx_mock, model_id):
    respx_mock.get().respond(json={"data": [{"id": model_id}]})

    assert (await request_models(client, "openrouter")).json()[0]["id"] == model_id


@pytest.mark.parametrize(
    ("provider", "other_ids", "expected_id"),
    [
        ("openai", ["gpt-4", "o4-mini", "gpt-4o-mini", "gpt-5-mini-2025-08-07"], "gpt-5-mini"),
        ("openai", ["gpt-6.2-astra", "gpt-5.4-mini", "gpt-5.6-luna"], "gpt-6-luna"),
        ("anthropic", ["claude-opus-4-5", "claude-3-haiku-20240307"], "claude-haiku-4-5-20251001"),
        ("anthropic", ["claude-opus-4-5"], "claude-sonnet-4-5"),
        ("gemini", ["gemini-2.5-flash", "gemini-pro-latest"], "gemini-flash-lite-latest"),
        ("gemini", ["gemini-2.5-flash-lite", "gemini-3.1-pro-preview"], "gemini-3.5-flash"),
        ("mistral", ["mistral-large-latest", "devstral-small-latest"], "mistral-small-latest"),
        ("openrouter", ["openai/gpt-5-pro", "vendor/small:free"], "openai/gpt-5-mini"),
        ("groq", ["allam-2-7b", "openai/gpt-oss-120b"], "openai/gpt-oss-20b"),
        ("deepseek", ["deepseek-v4-pro"], "deepseek-flash"),
        ("groq", ["minimax-large"], "future-9-lite"),
    ],
)
async def test_lists_an_inexpensive_model_first(
    client, respx_mock, provider, other_ids, expected_id
):
    models = [{"id": model_id} for model_id in [*other_ids, expected_id]]
    respx_mock.get().respond(json={"data": models})

    response = await request_models(client, provider)

    assert [model["id"] for model in response.json()] == [expected_id, *other_ids]


async def test_verifies_an_openrouter_key_although_its_list_is_public(client, respx_mock):
    respx_mock.get("http://openrouter.test/models/user").respond(401)

    assert get_error(await request_models(client, "openrouter")) == (401, "keyRejected")

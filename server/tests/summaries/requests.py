import httpx

KEY = "test-key-5d41402abc4b"


def request_summary(client, key=KEY, **fields):
    body = {"provider": "openai", "model": "small", "text": "The ferry returns.", **fields}
    return client.post("/summarize", json=body, headers={"X-Provider-Key": key})


def request_models(client, provider):
    return client.get(f"/providers/{provider}/models", headers={"X-Provider-Key": KEY})


def build_completion(content="A summary.", finish_reason="stop"):
    choice = {"message": {"content": content}, "finish_reason": finish_reason}
    return httpx.Response(200, json={"choices": [choice]})

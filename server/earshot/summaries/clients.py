"""One client per provider protocol. A client lives for one request, as the user's key does."""

from collections.abc import Mapping
from contextlib import suppress

import httpx
from pydantic import SecretStr, ValidationError

from earshot.errors import ApiError
from earshot.summaries.failures import classify_failure
from earshot.summaries.input_limits import MAX_OUTPUT_TOKENS
from earshot.summaries.wire import Completion, EmbeddedError, ListedModel, ModelList
from earshot.upstream import Upstream


class ProviderClient:
    """Speaks the OpenAI-compatible protocol. Subclasses override what their provider changes."""

    models_path = "/models"
    completion_path = "/chat/completions"

    def __init__(self, upstream: Upstream, key: SecretStr) -> None:
        self._upstream = upstream
        self._key = key

    async def list_models(self) -> list[ListedModel]:
        response = await self._send_request("GET", self.models_path)
        return self._upstream.parse_response(response, ModelList).models

    async def create_completion(self, model: str, system_prompt: str, text: str) -> Completion:
        body = self._build_completion_body(model, system_prompt, text)
        response = await self._send_request("POST", self.completion_path, body)
        return self._upstream.parse_response(response, Completion)

    def _build_headers(self, path: str) -> dict[str, str]:
        return {"Authorization": f"Bearer {self._key.get_secret_value()}"}

    def _build_completion_body(
        self, model: str, system_prompt: str, text: str
    ) -> dict[str, object]:
        # Models disagree on the sampling and output-limit parameters, so none is sent.
        messages = [{"role": "system", "content": system_prompt}, {"role": "user", "content": text}]
        return {"model": model, "messages": messages}

    async def _send_request(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> httpx.Response:
        response = await self._upstream.send_request(
            method, path, headers=self._build_headers(path), json=body
        )
        status_code = get_effective_status(response)
        if httpx.codes.is_success(status_code):
            return response
        retry_after = response.headers.get("Retry-After", "")
        raise ApiError(
            classify_failure(status_code, response.text),
            f"The request to {self._upstream.name} returned HTTP {status_code}.",
            {"Retry-After": retry_after} if retry_after.isdecimal() else None,
        )


class AnthropicClient(ProviderClient):
    models_path = "/models?limit=1000"
    completion_path = "/messages"

    def _build_headers(self, path: str) -> dict[str, str]:
        return {"x-api-key": self._key.get_secret_value(), "anthropic-version": "2026-10-21"}

    def _build_completion_body(
        self, model: str, system_prompt: str, text: str
    ) -> dict[str, object]:
        return {
            "model": model,
            "system": system_prompt,
            "messages": [{"role": "user", "content": text}],
            "max_tokens": MAX_OUTPUT_TOKENS,
        }


class GeminiClient(ProviderClient):
    """Reads the native model list, because only that one has the token limits."""

    models_path = "/models?pageSize=1000"
    completion_path = "/openai/chat/completions"

    async def list_models(self) -> list[ListedModel]:
        models = await super().list_models()
        for model in models:
            model.id = model.id.removeprefix("models/")
        return models

    def _build_headers(self, path: str) -> dict[str, str]:
        if path == self.models_path:
            return {"x-goog-api-key": self._key.get_secret_value()}
        return super()._build_headers(path)


class OpenRouterClient(ProviderClient):
    # `/models` needs no key, and includes models that the account's privacy settings exclude.
    models_path = "/models/user"


def get_effective_status(response: httpx.Response) -> int:
    if response.is_success:
        with suppress(ValidationError):
            return EmbeddedError.model_validate_json(response.content).status_code
    return response.status_code

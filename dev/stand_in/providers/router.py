"""The model providers. /providers/{provider_id} replaces a provider's whole base URL."""

from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Header, Response
from fastapi.responses import JSONResponse
from pydantic import BaseModel, ConfigDict, Field, JsonValue

from stand_in.providers.models import PROVIDERS, Failure
from stand_in.providers.summarizer import summarize_text

CompatibleProviderId = Literal["openai", "mistral", "openrouter", "groq", "deepseek"]

router = APIRouter(prefix="/providers")


class Message(BaseModel):
    role: str
    content: str


class CompletionRequest(BaseModel):
    model: str
    messages: list[Message] = Field(min_length=1)


class AnthropicRequest(CompletionRequest):
    """Like the real API, this requires `max_tokens` and refuses sampling parameters."""

    model_config = ConfigDict(extra="forbid")

    max_tokens: int
    system: str | None = None


HeaderValue = Annotated[str, Header()]


def get_bearer_token(authorization: HeaderValue = "") -> str:
    return authorization.removeprefix("Bearer ")


BearerToken = Annotated[str, Depends(get_bearer_token)]


def build_response(failure: Failure | None, success_body: JsonValue) -> Response:
    return JSONResponse(failure.body, failure.status) if failure else JSONResponse(success_body)


def build_models_response(provider_id: str, api_key: str) -> Response:
    provider = PROVIDERS[provider_id]
    return build_response(provider.find_authentication_failure(api_key), provider.models_body)


def build_chat_completion(request: CompletionRequest) -> JsonValue:
    summary = summarize_text(request.messages[-1].content)
    message: JsonValue = {"role": "assistant", "content": summary}
    return {
        "id": "chatcmpl-stand-in",
        "object": "chat.completion",
        "model": request.model,
        "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
    }


@router.get("/anthropic/models")
def list_anthropic_models(x_api_key: HeaderValue = "") -> Response:
    return build_models_response("anthropic", x_api_key)


@router.post("/anthropic/messages")
def create_anthropic_message(request: AnthropicRequest, x_api_key: HeaderValue = "") -> Response:
    message: JsonValue = {
        "id": "msg_stand_in",
        "type": "message",
        "role": "assistant",
        "model": request.model,
        "content": [{"type": "text", "text": summarize_text(request.messages[-1].content)}],
        "stop_reason": "end_turn",
    }
    return build_response(PROVIDERS["anthropic"].find_completion_failure(x_api_key), message)


@router.get("/gemini/models")
def list_gemini_models(x_goog_api_key: HeaderValue = "") -> Response:
    return build_models_response("gemini", x_goog_api_key)


@router.post("/gemini/openai/chat/completions")
def create_gemini_completion(request: CompletionRequest, api_key: BearerToken) -> Response:
    """Unlike Gemini's native endpoints, this one wraps an error in a JSON array."""
    if failure := PROVIDERS["gemini"].find_completion_failure(api_key):
        return JSONResponse([failure.body], failure.status)
    return JSONResponse(build_chat_completion(request))


@router.get("/openrouter/models/user")
def list_openrouter_models(api_key: BearerToken) -> Response:
    return build_models_response("openrouter", api_key)


@router.get("/{provider_id}/models")
def list_models(provider_id: CompatibleProviderId, api_key: BearerToken) -> Response:
    return build_models_response(provider_id, api_key)


@router.post("/{provider_id}/chat/completions")
def create_chat_completion(
    provider_id: CompatibleProviderId, request: CompletionRequest, api_key: BearerToken
) -> Response:
    failure = PROVIDERS[provider_id].find_completion_failure(api_key)
    return build_response(failure, build_chat_completion(request))

from contextlib import suppress

from anyio import move_on_after

from earshot.errors import ApiError, ErrorCode
from earshot.summaries.clients import ProviderClient
from earshot.summaries.failures import classify_stop_reason
from earshot.summaries.input_limits import (
    MIN_CONTEXT_TOKENS,
    estimate_input_characters,
    truncate_evenly,
)
from earshot.summaries.model_choice import can_summarize, find_default_model
from earshot.summaries.schemas import ModelResponse
from earshot.summaries.spoken_text import SYSTEM_PROMPT, remove_markup
from earshot.summaries.wire import Completion

MIN_RETRY_CHARACTERS = 2000
MODEL_LIST_TIMEOUT_SECONDS = 4


async def list_summary_models(client: ProviderClient) -> list[ModelResponse]:
    """List the default, then the other chat models in the provider's order, without aliases."""
    models = list(filter(can_summarize, await client.list_models()))
    default_model = find_default_model(models)
    model_by_name: dict[str, ModelResponse] = {}
    for model in [default_model, *models] if default_model else models:
        name = model.display_name or model.id
        if name not in model_by_name:
            model_by_name[name] = ModelResponse(
                id=model.id,
                name=name,
                max_input_characters=estimate_input_characters(model.context_tokens),
            )
    return list(model_by_name.values())


async def generate_summary(client: ProviderClient, model: str, text: str) -> str:
    max_length = estimate_input_characters(MIN_CONTEXT_TOKENS)
    if len(text) > max_length:
        max_length = estimate_input_characters(await find_context_tokens(client, model))
    completion = await request_completion(client, model, text, max_length)
    if error_code := classify_stop_reason(completion.stop_reason):
        raise ApiError(error_code, f"The model stopped with reason {completion.stop_reason}.")
    summary = remove_markup(completion.text)
    if not summary:
        raise ApiError(ErrorCode.SUMMARY_FAILED, "The model returned no text.")
    return summary


async def find_context_tokens(client: ProviderClient, model_id: str) -> int | None:
    # A restricted key may be allowed completions but not the list. The completion request
    # reports any other failure.
    with suppress(ApiError), move_on_after(MODEL_LIST_TIMEOUT_SECONDS):
        models = await client.list_models()
        return next((model.context_tokens for model in models if model.id == model_id), None)
    return None


async def request_completion(
    client: ProviderClient, model: str, text: str, max_length: int
) -> Completion:
    """Halve the input until it is accepted: an account's limit can be far below the model's."""
    truncated_text = truncate_evenly(text, max_length)
    try:
        return await client.create_completion(model, SYSTEM_PROMPT, truncated_text)
    except ApiError as error:
        retry_length = len(truncated_text) // 2
        if error.code is not ErrorCode.INPUT_TOO_LONG or retry_length < MIN_RETRY_CHARACTERS:
            raise
    return await request_completion(client, model, text, retry_length)

from typing import Literal

from pydantic import Json, JsonValue

from stand_in.content_files import ContentModel, load_content_directory

FailureKind = Literal["rejected", "rate_limited", "no_credit", "overloaded"]

FAILURE_KINDS_BY_API_KEY: dict[str, FailureKind | None] = {
    "earshot-valid": None,
    "earshot-rate-limited": "rate_limited",
    "earshot-no-credit": "no_credit",
    "earshot-overloaded": "overloaded",
}


class Failure(ContentModel):
    status: int
    body: Json[JsonValue]


class Provider(ContentModel):
    models_body: Json[JsonValue]
    failures: dict[FailureKind, Failure]

    def find_authentication_failure(self, api_key: str) -> Failure | None:
        return None if api_key in FAILURE_KINDS_BY_API_KEY else self.failures["rejected"]

    def find_completion_failure(self, api_key: str) -> Failure | None:
        kind = FAILURE_KINDS_BY_API_KEY.get(api_key, "rejected")
        return self.failures[kind] if kind else None


PROVIDERS = load_content_directory("providers", Provider)

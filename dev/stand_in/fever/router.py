"""The Fever API. Each account keeps its read and saved state until the stand-in restarts."""

from dataclasses import asdict, dataclass, field
from hashlib import md5
from urllib.parse import parse_qsl

from fastapi import APIRouter, Request

from stand_in.fever.library import FEEDS_GROUPS, GROUPS, build_items_by_id, list_feeds
from stand_in.responses import get_origin

API_VERSION = 3
MAX_ITEMS_PER_RESPONSE = 50
PASSWORD = "earshot-dev"
# Tests that run in parallel take an account each.
USERNAMES = ["listener", *(f"listener{number}" for number in range(1, 100))]


@dataclass
class Account:
    read_ids: set[int] = field(default_factory=set)
    saved_ids: set[int] = field(default_factory=set)

    def mark_item(self, item_id: int, state: str) -> None:
        match state:
            case "read":
                self.read_ids.add(item_id)
            case "unread":
                self.read_ids.discard(item_id)
            case "saved":
                self.saved_ids.add(item_id)
            case "unsaved":
                self.saved_ids.discard(item_id)


router = APIRouter(prefix="/fever")
accounts_by_api_key = {
    md5(f"{username}:{PASSWORD}".encode(), usedforsecurity=False).hexdigest(): Account()
    for username in USERNAMES
}


def join_ids(ids: set[int]) -> str:
    return ",".join(map(str, sorted(ids)))


def list_items(
    account: Account, origin: str, since_id: int, with_ids: str | None
) -> list[dict[str, object]]:
    items = [
        asdict(item)
        | {
            "id": item_id,
            "is_read": int(item_id in account.read_ids),
            "is_saved": int(item_id in account.saved_ids),
        }
        for item_id, item in build_items_by_id(origin).items()
        if item_id > since_id and (with_ids is None or str(item_id) in with_ids.split(","))
    ]
    return items[:MAX_ITEMS_PER_RESPONSE]


@router.post("/")
async def call_api(
    request: Request, since_id: int = 0, with_ids: str | None = None
) -> dict[str, object]:
    form = dict(parse_qsl((await request.body()).decode()))
    account = accounts_by_api_key.get(form.get("api_key", ""))
    if account is None:
        return {"api_version": API_VERSION, "auth": 0}
    if form.get("mark") == "item" and form.get("id", "").isdecimal():
        account.mark_item(int(form["id"]), form.get("as", ""))

    origin = get_origin(request)
    unread_ids = build_items_by_id(origin).keys() - account.read_ids
    sections_by_selector: dict[str, dict[str, object]] = {
        "groups": {"groups": GROUPS, "feeds_groups": FEEDS_GROUPS},
        "feeds": {"feeds": list_feeds(origin), "feeds_groups": FEEDS_GROUPS},
        "items": {"items": list_items(account, origin, since_id, with_ids)},
        "unread_item_ids": {"unread_item_ids": join_ids(unread_ids)},
        "saved_item_ids": {"saved_item_ids": join_ids(account.saved_ids)},
    }
    response: dict[str, object] = {"api_version": API_VERSION, "auth": 1}
    for selector in request.query_params:
        response |= sections_by_selector.get(selector, {})
    return response

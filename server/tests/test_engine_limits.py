import asyncio

import httpx
import pytest

from tests.media import build_wav
from tests.responses import get_error

BUDGET = 100

pytestmark = pytest.mark.parametrize("route", ["/speech", "/translate"])


@pytest.fixture
def setting_overrides():
    return {
        "speech_engine_url": "http://engine.test",
        "speech_voices": [{"id": "alder", "name": "Alder", "locale": "en-GB"}],
        "speech_characters_per_day": BUDGET,
        "translation_engine_url": "http://engine.test",
        "translation_characters_per_day": BUDGET,
        "engine_concurrency": 2,
    }


class Engine:
    """Answers only while `is_responding` is set."""

    def __init__(self):
        self.requests = asyncio.Queue()
        self.is_responding = asyncio.Event()
        self.is_responding.set()
        self.error = None

    async def handle_request(self, request):
        self.requests.put_nowait(request)
        await self.is_responding.wait()
        if self.error:
            raise self.error
        if request.url.path == "/translate":
            return httpx.Response(200, json={"translatedText": "Fähre"})
        return httpx.Response(200, content=build_wav(0.1))


@pytest.fixture(autouse=True)
def engine(respx_mock):
    engine = Engine()
    respx_mock.post(host="engine.test").mock(side_effect=engine.handle_request)
    return engine


def send_text(client, route, text):
    body = (
        {"text": text, "voiceId": "alder"} if route == "/speech" else {"html": text, "target": "de"}
    )
    return client.post(route, json=body)


async def test_refuses_text_beyond_the_daily_budget(client, route):
    await send_text(client, route, "a" * BUDGET)

    assert get_error(await send_text(client, route, "b")) == (429, "budgetExhausted")


async def test_sets_retry_after_to_the_rest_of_the_day(client, route):
    await send_text(client, route, "a" * BUDGET)

    response = await send_text(client, route, "b")

    assert round(int(response.headers["Retry-After"]) / 3600) == 24


async def test_renews_the_budget_in_the_next_window(client, route, execute_sql):
    await send_text(client, route, "a" * BUDGET)
    execute_sql("UPDATE rate_limit_counters SET expires_at = now()")

    assert (await send_text(client, route, "b" * BUDGET)).status_code == 200


async def test_gives_each_client_its_own_budget(client, other_client, route):
    await send_text(client, route, "a" * BUDGET)

    assert (await send_text(other_client, route, "b")).status_code == 200


async def test_refuses_text_even_if_another_client_has_sent_it(client, other_client, route):
    await send_text(other_client, route, "b")
    await send_text(client, route, "a" * BUDGET)

    assert get_error(await send_text(client, route, "b")) == (429, "budgetExhausted")


async def test_does_not_charge_a_refused_request(client, route):
    await send_text(client, route, "a" * (BUDGET + 1))

    assert (await send_text(client, route, "b" * BUDGET)).status_code == 200


@pytest.mark.parametrize(
    ("error", "expected_status"), [(httpx.ConnectError("refused"), 200), (TimeoutError(), 429)]
)
async def test_refunds_any_failure_but_a_timeout(client, engine, route, error, expected_status):
    engine.error = error
    await send_text(client, route, "a" * BUDGET)
    engine.error = None

    assert (await send_text(client, route, "b")).status_code == expected_status


async def test_a_late_refund_does_not_enlarge_the_next_budget(client, engine, route, execute_sql):
    engine.is_responding.clear()
    failing_request = asyncio.create_task(send_text(client, route, "a" * BUDGET))
    await engine.requests.get()
    execute_sql("UPDATE rate_limit_counters SET expires_at = now()")
    engine.error = httpx.ConnectError("refused")
    engine.is_responding.set()
    await failing_request

    response = await send_text(client, route, "b" * (BUDGET + 1))

    assert get_error(response) == (429, "budgetExhausted")


async def test_keeps_an_engine_slot_for_another_client(client, other_client, engine, route):
    engine.is_responding.clear()
    async with asyncio.TaskGroup() as tasks:
        for text in ("first", "second", "third"):
            tasks.create_task(send_text(client, route, text))
        await engine.requests.get()

        tasks.create_task(send_text(other_client, route, "ordinary"))
        next_request = await engine.requests.get()
        engine.is_responding.set()

    assert b"ordinary" in next_request.content


async def test_simultaneous_identical_requests_share_one_call(client, engine, route, execute_sql):
    engine.is_responding.clear()
    charged_query = "SELECT used_count FROM rate_limit_counters WHERE used_count = 100"
    async with asyncio.TaskGroup() as tasks:
        for _ in range(20):
            tasks.create_task(send_text(client, route, "Ferry"))
        while not await asyncio.to_thread(execute_sql, charged_query):
            continue
        # One more round trip lets the last request read the result of its charge.
        await client.get("/health")
        engine.is_responding.set()

    assert engine.requests.qsize() == 1

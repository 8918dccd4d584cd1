import pytest

from earshot.settings import Settings


async def test_reports_a_reachable_database(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok", "database": "ok"}


@pytest.mark.parametrize("settings", [Settings(database_url="postgresql:///?host=/nonexistent")])
async def test_reports_an_unreachable_database(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "databaseUnavailable")


async def test_returns_the_error_model_for_an_unknown_route(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "notFound", "message": "Not Found"}

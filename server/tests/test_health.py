import pytest

from earshot.settings import Settings
from tests.responses import get_error

UNREACHABLE_SETTINGS = Settings(database_url="postgresql:///?host=/nonexistent")


async def test_reports_a_reachable_database(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok", "database": "ok"}


@pytest.mark.parametrize("settings", [UNREACHABLE_SETTINGS])
async def test_reports_an_unreachable_database(client):
    response = await client.get("/health")

    assert get_error(response) == (503, "databaseUnavailable")


@pytest.mark.parametrize("settings", [UNREACHABLE_SETTINGS])
async def test_logs_the_cause_of_a_database_failure(client, caplog):
    await client.get("/health")

    assert "/nonexistent" in caplog.text


@pytest.mark.parametrize("table_name", ["alembic_version", "secret_keys"])
async def test_reports_a_database_that_lacks_a_migration(client, execute_sql, table_name):
    execute_sql(f"DROP TABLE {table_name}")

    response = await client.get("/health")

    assert get_error(response) == (503, "databaseUnavailable")


async def test_another_route_reports_a_missing_migration_as_an_outage(client, execute_sql):
    execute_sql("DROP TABLE secret_keys")

    assert get_error(await client.get("/providers")) == (503, "databaseUnavailable")

from alembic import command
from click.testing import CliRunner

from earshot.cli import cli
from tests.databases import create_alembic_config


def get_error_output(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url}, catch_exceptions=False)
    return runner.invoke(cli, "prune-caches").stderr


def test_names_a_missing_setting():
    assert "database_url" in get_error_output(database_url=None)


def test_names_the_cause_of_a_database_failure():
    assert "/nonexistent" in get_error_output(database_url="postgresql:///?host=/nonexistent")


def test_migrates_the_database(database_url, execute_sql):
    command.downgrade(create_alembic_config(database_url), "0002")

    CliRunner(env={"DATABASE_URL": database_url}, catch_exceptions=False).invoke(cli, "migrate")

    assert execute_sql("SELECT count(*) FROM secret_keys") == [(1,)]

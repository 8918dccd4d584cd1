from click.testing import CliRunner

from earshot.cli import cli


def get_error_output(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url}, catch_exceptions=False)
    return runner.invoke(cli, "prune-caches").stderr


def test_names_a_missing_setting():
    assert "database_url" in get_error_output(database_url=None)


def test_names_the_cause_of_a_database_failure():
    assert "/nonexistent" in get_error_output(database_url="postgresql:///?host=/nonexistent")

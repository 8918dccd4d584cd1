import pytest
from pydantic import ValidationError

from earshot.settings import Settings


@pytest.fixture
def load_settings(monkeypatch):
    def load_settings(**environment):
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        return Settings(database_url="postgresql://")

    return load_settings


def test_splits_the_allowed_private_hosts(load_settings):
    settings = load_settings(ALLOWED_PRIVATE_HOSTS="wiki.test:80, news.test:443,")

    assert settings.allowed_private_hosts == ["wiki.test:80", "news.test:443"]


def test_treats_an_empty_variable_as_unset(load_settings):
    assert load_settings(SPEECH_ENGINE_URL="").speech_engine_url is None


def test_rejects_a_speech_engine_without_voices(load_settings):
    with pytest.raises(ValidationError, match="SPEECH_VOICES"):
        load_settings(SPEECH_ENGINE_URL="http://speech.test", SPEECH_VOICES="[]")


def test_rejects_a_base_url_for_an_unknown_provider(load_settings):
    with pytest.raises(ValidationError, match="provider_base_urls"):
        load_settings(PROVIDER_BASE_URLS='{"unknown": "http://provider.test"}')


@pytest.mark.parametrize("entry", ["wiki.test", "http://wiki.test:80"])
def test_rejects_a_private_host_that_is_not_a_host_and_port(load_settings, entry):
    with pytest.raises(ValidationError, match="allowed_private_hosts"):
        load_settings(ALLOWED_PRIVATE_HOSTS=entry)


@pytest.mark.parametrize("origin", ["app.test", "https://app.test/"])
def test_rejects_a_malformed_origin(load_settings, origin):
    with pytest.raises(ValidationError, match="cors_origins"):
        load_settings(CORS_ORIGINS=origin)


def test_rejects_a_database_that_is_not_postgresql():
    with pytest.raises(ValidationError, match="database_url"):
        Settings(database_url="sqlite:///earshot.db")


def test_rejects_a_database_password_that_needs_percent_encoding():
    with pytest.raises(ValidationError, match="database_url"):
        Settings(database_url="postgresql://earshot:a@b:c/d@database.test/earshot")

import pytest

from earshot.summaries.providers import ProviderId


@pytest.fixture
def setting_overrides():
    return {"provider_base_urls": {provider: f"http://{provider}.test" for provider in ProviderId}}

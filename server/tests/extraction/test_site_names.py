import pytest

from earshot.extraction.site_names import find_site_name
from tests.extraction.pages import BODY, extract_page

URL = "https://news.harbor-post.example/fares"


def test_reads_the_declared_site_name():
    head = '<meta property="og:site_name" content=" The  Harbor Post ">'

    assert extract_page(BODY, head=head).site_name == "The Harbor Post"


@pytest.mark.parametrize(
    ("declared_name", "expected_name"),
    [
        ("Harbor Post | All the news from the quay", "Harbor Post"),
        ("News from the quay - Harbor Post", "Harbor Post"),
        ("Quayside Notes - Tides and times", "Quayside Notes"),
        ("Harbor Post® Inc.", "Harbor Post"),
    ],
)
def test_removes_what_surrounds_the_declared_name(declared_name, expected_name):
    assert find_site_name([declared_name], ["Fares rise"], URL) == expected_name


@pytest.mark.parametrize(
    "declared_name", ["", "Fares rise", "https://harbor-post.example", "{$settings.site_name}"]
)
def test_rejects_a_declared_name_that_is_no_name(declared_name):
    assert find_site_name([declared_name], ["Fares rise"], URL) is None


@pytest.mark.parametrize(
    ("title", "url", "expected_name"),
    [
        ("Fares rise | The Harbor Post | Travel", URL, "The Harbor Post"),
        ("Suben las tarifas - El Bahía", "https://elbahia.example/", "El Bahía"),
        ("Fares rise | Office of Ferry Safety", "https://ofs.example/", "Office of Ferry Safety"),
    ],
)
def test_finds_the_signature_that_resembles_the_host(title, url, expected_name):
    assert find_site_name([], [title], url) == expected_name


def test_does_not_take_a_section_for_the_site():
    assert find_site_name([], ["Fares rise | News"], URL) is None


@pytest.mark.parametrize(
    "declared_name", ["harborpost", "HarborPost.example", "News from the quay"]
)
def test_prefers_a_signature_that_is_a_better_name(declared_name):
    assert find_site_name([declared_name], ["Fares rise | Harbor Post"], URL) == "Harbor Post"

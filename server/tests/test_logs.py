"""Runs uvicorn with its default options, because the access log is uvicorn's."""

import os
import re
import subprocess
import sys
from pathlib import Path

import httpx
import pytest

from earshot.database import create_sync_engine
from tests.databases import create_temporary_database

CLIENT_ADDRESS = "203.0.113.7"
IMAGE_ID = "5d41402abc4b"
TARGETS = (
    "/catalog/search?query=https://ada:s3cret@harborpost.test/feed",
    "/https://ada:s3cret@harborpost.test/feed",
    f"/images/{IMAGE_ID}?width=640",
)
# Makes the image request fail with an unexpected error whose message quotes the id.
BREAK_IMAGE_LOOKUP = (
    "DROP TABLE image_records; CREATE VIEW image_records AS"
    f" SELECT '{IMAGE_ID}' AS id, '{IMAGE_ID}'::text::int AS url, now() + '1 day' AS expires_at"
)


@pytest.fixture(scope="module")
def log_text(template_database_name):
    with create_temporary_database(template_database_name) as database_url:
        with create_sync_engine(database_url).begin() as connection:
            connection.exec_driver_sql(BREAK_IMAGE_LOOKUP)
        with subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "earshot.main:app", "--port=0"],
            cwd=Path(__file__).parents[1],
            env=os.environ | {"DATABASE_URL": database_url},
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        ) as process:
            try:
                send_requests(read_base_url(process.stdout))
            finally:
                process.terminate()
            return process.stdout.read()


def read_base_url(log_lines):
    return next(match[1] for line in log_lines if (match := re.search(r"running on (\S+)", line)))


def send_requests(base_url):
    with httpx.Client(headers={"X-Forwarded-For": CLIENT_ADDRESS}, trust_env=False) as client:
        for target in TARGETS:
            client.get(base_url + target, timeout=None)


@pytest.mark.parametrize("private_text", [CLIENT_ADDRESS, "s3cret", "harborpost", IMAGE_ID])
def test_omits_who_asked_and_for_what(log_text, private_text):
    assert private_text not in log_text


def test_names_the_route_and_status_of_a_request(log_text):
    assert '"GET /images/{imageId} HTTP/1.1" 500' in log_text


def test_keeps_the_frames_and_type_of_an_unexpected_error(log_text):
    assert re.search(r"in get_image_url\n.*\nDataError\n", log_text, re.DOTALL)

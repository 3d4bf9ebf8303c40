from datetime import UTC, datetime, timedelta

import pytest
from django.core.files.storage import default_storage

from core.media import build_media_url
from tests.media import CONTENT, fetch_url, store_file

PERIOD_START = datetime(2027, 1, 10, 12, tzinfo=UTC)


@pytest.fixture
def url(time_machine):
    time_machine.move_to(PERIOD_START)
    return build_media_url(store_file("logos/first.png"))


def test_signed_url_serves_the_file_without_a_session(url):
    response = fetch_url(url)

    assert response.content == CONTENT
    assert response.headers["content-type"] == "image/png"
    assert response.headers["cache-control"].startswith("private")


def test_range_request_gets_those_bytes(url):
    response = fetch_url(url, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")
    assert response.headers["content-range"] == "bytes 2-4/10"


def test_head_request_gets_the_length(url):
    response = fetch_url(url, "HEAD")

    assert response.headers["content-length"] == "10"


def test_url_is_stable_within_a_period(url, time_machine):
    time_machine.shift(timedelta(minutes=29))

    assert build_media_url("logos/first.png") == url


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (60, 403)])
def test_url_expires_after_the_following_period(url, time_machine, age_minutes, expected_status):
    time_machine.shift(timedelta(minutes=age_minutes))

    assert fetch_url(url).status_code == expected_status


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [("first.png", "second.png"), ("expires=", "expires=9"), ("signature=", "other=")],
)
def test_edited_url_returns_404(url, old_text, new_text):
    store_file("logos/second.png")

    assert fetch_url(url.replace(old_text, new_text)).status_code == 404


def test_original_is_not_served_even_when_signed():
    response = fetch_url(build_media_url(store_file("originals/first")))

    assert response.status_code == 404


def test_deleted_file_returns_404(url):
    default_storage.delete("logos/first.png")

    assert fetch_url(url).json()["code"] == "not_found"


def test_empty_file_name_has_no_url():
    assert build_media_url("") is None

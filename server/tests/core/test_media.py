from datetime import UTC, datetime, timedelta

import httpx
import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from config.asgi import application
from core.media import build_media_url

CONTENT = b"0123456789"
PERIOD_START = datetime(2027, 1, 10, 12, tzinfo=UTC)


async def fetch_url(url, method="GET", **options):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        return await client.request(method, url, **options)


def store_file(file_name):
    return default_storage.save(file_name, ContentFile(CONTENT))


@pytest.fixture
def url(time_machine):
    time_machine.move_to(PERIOD_START)
    return build_media_url(store_file("clips/first.mp4"))


async def test_signed_url_serves_the_file_without_a_session(url):
    response = await fetch_url(url)

    assert response.content == CONTENT
    assert response.headers["content-type"] == "video/mp4"
    assert response.headers["cache-control"].startswith("private")


async def test_range_request_gets_those_bytes(url):
    response = await fetch_url(url, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")
    assert response.headers["content-range"] == "bytes 2-4/10"


async def test_head_request_gets_the_length(url):
    response = await fetch_url(url, "HEAD")

    assert response.headers["content-length"] == "10"


def test_url_is_stable_within_a_period(url, time_machine):
    time_machine.shift(timedelta(minutes=29))

    assert build_media_url("clips/first.mp4") == url


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (60, 403)])
async def test_url_expires_after_the_following_period(
    url, time_machine, age_minutes, expected_status
):
    time_machine.shift(timedelta(minutes=age_minutes))

    assert (await fetch_url(url)).status_code == expected_status


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [("first.mp4", "second.mp4"), ("expires=", "expires=9"), ("signature=", "other=")],
)
async def test_edited_url_returns_404(url, old_text, new_text):
    store_file("clips/second.mp4")

    assert (await fetch_url(url.replace(old_text, new_text))).status_code == 404


async def test_original_is_not_served_even_when_signed():
    response = await fetch_url(build_media_url(store_file("originals/first")))

    assert response.status_code == 404


async def test_deleted_file_returns_404(url):
    default_storage.delete("clips/first.mp4")

    assert (await fetch_url(url)).json()["code"] == "not_found"


async def test_remote_storage_redirects_to_its_presigned_url(url, settings):
    options = {
        "bucket_name": "media",
        "endpoint_url": "https://storage.example",
        "access_key": "key",
        "secret_key": "secret",
        "signature_version": "s3v4",
    }
    settings.STORAGES = {
        "default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
    }

    location = (await fetch_url(url)).headers["location"]

    assert location.startswith("https://storage.example/media/clips/first.mp4?")
    assert "X-Amz-Signature=" in location


def test_empty_file_name_has_no_url():
    assert build_media_url("") is None

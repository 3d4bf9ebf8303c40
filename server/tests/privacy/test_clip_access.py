from urllib.parse import parse_qs, urlsplit

import pytest
from django.core.files.storage import default_storage

from clips.models import ClipSource
from moderation.suspension import suspend_user
from players.models import Visibility
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.clips import ClipFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory
from tests.media import CONTENT, fetch_url, store_file

# The media application closes its database connection, which would end a test's transaction.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def clip():
    return ClipFactory(
        source=ClipSource.UPLOAD,
        url="",
        video_name=store_file("clips/ace.mp4"),
        thumbnail_name=store_file("clips/ace.jpg"),
    )


def get_clip_url(viewer, clip, field_name="url"):
    return create_client(viewer).get(f"/clips/{clip.id}").data[field_name]


def hide_profile(player):
    body = {"visibility": Visibility.RECRUITERS}
    assert create_client(player).patch(f"/players/{player.pk}", body).status_code == 200


def suspend_account(account):
    suspend_user(OrganizerFactory(), account.pk, "Spam")


def delete_account(account):
    create_client(account).delete("/me")


def get_reported_clip_url(clip):
    body = {"target_type": "clip", "target_id": clip.id, "reason": "Not gameplay"}
    report_id = create_client(PlayerFactory()).post("/reports", body).data["id"]
    return create_client(OrganizerFactory()).get(f"/reports/{report_id}").data["clip"]["url"]


def test_range_request_gets_those_bytes_in_two_queries(clip, django_assert_num_queries):
    url = get_clip_url(RecruiterFactory(), clip)

    with django_assert_num_queries(2):
        response = fetch_url(url, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, CONTENT[2:5])


def test_response_is_not_cached(clip):
    response = fetch_url(get_clip_url(clip.player, clip))

    assert response.headers["cache-control"] == "no-store"


@pytest.mark.parametrize("field_name", ["url", "thumbnail_url"])
@pytest.mark.parametrize("change_owner", [hide_profile, suspend_account, delete_account])
def test_url_stops_when_the_owner_is_hidden_from_the_viewer(clip, change_owner, field_name):
    url = get_clip_url(PlayerFactory(), clip, field_name)
    assert fetch_url(url).content == CONTENT

    change_owner(clip.player)

    assert fetch_url(url).status_code == 404


def test_urls_of_the_owner_and_a_verified_recruiter_outlast_hiding_the_profile(clip):
    urls = [get_clip_url(viewer, clip) for viewer in (clip.player, RecruiterFactory())]

    hide_profile(clip.player)

    assert [fetch_url(url).status_code for url in urls] == [200, 200]


def test_url_of_a_hidden_profile_stops_when_the_recruiter_is_revoked(clip):
    hide_profile(clip.player)
    recruiter = RecruiterFactory()
    url = get_clip_url(recruiter, clip)

    path = f"/recruiters/{recruiter.pk}/revoke"
    create_client(OrganizerFactory()).post(path, {"reason": "Left the school"})

    assert fetch_url(url).status_code == 404


@pytest.mark.parametrize("change_viewer", [suspend_account, delete_account])
def test_url_stops_when_the_viewer_is_deactivated(clip, change_viewer):
    viewer = RecruiterFactory()
    url = get_clip_url(viewer, clip)

    change_viewer(viewer)

    assert fetch_url(url).status_code == 404


def test_url_stops_when_the_clip_is_deleted_and_its_file_remains(clip):
    url = get_clip_url(clip.player, clip)

    clip.delete()

    assert default_storage.exists("clips/ace.mp4")
    assert fetch_url(url).status_code == 404


def test_url_with_another_viewer_id_returns_404(clip):
    viewer = PlayerFactory()
    url = get_clip_url(viewer, clip)

    assert fetch_url(url.replace(str(viewer.pk), str(clip.player_id))).status_code == 404


def test_organizer_plays_the_reported_clip_of_a_suspended_player(clip):
    url = get_reported_clip_url(clip)

    suspend_account(clip.player)

    assert fetch_url(url).content == CONTENT


def test_organizers_url_of_an_unreported_clip_stops_when_the_owner_is_deleted(clip):
    url = get_clip_url(OrganizerFactory(), clip)

    delete_account(clip.player)

    assert fetch_url(url).status_code == 404


def test_url_of_a_reported_clip_stops_when_the_clip_is_deleted(clip):
    url = get_reported_clip_url(clip)

    clip.delete()

    assert fetch_url(url).status_code == 404


@pytest.fixture
def bucket_clip_url(clip, settings):
    options = {
        "bucket_name": "media",
        "endpoint_url": "https://storage.example",
        "access_key": "key",
        "secret_key": "secret",
    }
    settings.STORAGES = {
        "default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
    }
    return get_clip_url(PlayerFactory(), clip)


def test_bucket_redirect_is_presigned_for_five_minutes(bucket_clip_url):
    location = urlsplit(fetch_url(bucket_clip_url).headers["location"])

    assert (location.netloc, location.path) == ("storage.example", "/media/clips/ace.mp4")
    assert parse_qs(location.query)["X-Amz-Expires"] == ["300"]


def test_bucket_redirect_stops_when_the_profile_is_hidden(clip, bucket_clip_url):
    hide_profile(clip.player)

    assert fetch_url(bucket_clip_url).status_code == 404

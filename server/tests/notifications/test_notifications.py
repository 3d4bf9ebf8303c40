from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.models import UserStatus
from core.events import get_user_group
from notifications.models import Notification, NotificationKind
from notifications.services import NotificationDraft, send_notifications
from notifications.tasks import delete_old_notifications
from tests.client import create_client
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db

OPTIONAL_KINDS = [kind for kind in NotificationKind if kind != NotificationKind.ACCOUNT]


def notify_player(player, title="Your match is ready", kind=NotificationKind.MATCH):
    send_notifications([NotificationDraft(player.pk, kind, title)])


def list_titles(player):
    return [row["title"] for row in create_client(player).get("/notifications").json()["results"]]


def test_list_holds_only_the_viewers_notifications_newest_first():
    player = PlayerFactory()
    notify_player(player, "First")
    notify_player(PlayerFactory(), "Another player's")
    notify_player(player, "Second")

    assert list_titles(player) == ["Second", "First"]


def test_notification_is_published_to_its_recipient(
    published_frames, django_capture_on_commit_callbacks
):
    player = PlayerFactory()

    with django_capture_on_commit_callbacks(execute=True):
        notify_player(player, "Check-in is open")

    [frame] = published_frames[get_user_group(player.pk)]
    assert frame["type"] == "notification.new"
    assert frame["notification"]["title"] == "Check-in is open"


@pytest.mark.parametrize("kind", OPTIONAL_KINDS)
def test_kind_that_is_turned_off_is_not_delivered(kind):
    player = PlayerFactory()
    create_client(player).patch("/me/notification-settings", {kind.value: False})

    notify_player(player, "Muted", kind)
    notify_player(player, "Account", NotificationKind.ACCOUNT)

    assert list_titles(player) == ["Account"]


def test_changing_one_toggle_keeps_the_others():
    client = create_client(PlayerFactory())
    client.patch("/me/notification-settings", {"match": False})
    client.patch("/me/notification-settings", {"clip": False})

    toggles = client.get("/me/notification-settings").json()

    assert {name for name, is_on in toggles.items() if not is_on} == {"match", "clip"}


def test_deleted_user_is_not_notified():
    notify_player(PlayerFactory(user__status=UserStatus.DELETED))

    assert not Notification.objects.exists()


def test_marking_read_spares_a_notification_that_arrived_after_the_list_loaded():
    player = PlayerFactory()
    client = create_client(player)
    notify_player(player, "Seen")
    [seen_notification] = client.get("/notifications").json()["results"]
    notify_player(player, "Not seen")

    client.post("/notifications/read", {"created_until": seen_notification["created_at"]})

    assert client.get("/notifications/unread").json() == {"unread_count": 1}


def test_query_count_does_not_grow_with_recipient_count(django_assert_num_queries):
    players = PlayerFactory.create_batch(20)
    drafts = [
        NotificationDraft(player.pk, NotificationKind.MATCH, "Ready", named_user_ids=[player.pk])
        for player in players
    ]

    with django_assert_num_queries(3):
        send_notifications(drafts)


def test_cleanup_deletes_only_notifications_older_than_90_days():
    player = PlayerFactory()
    for age_days in (91, 89):
        with time_machine.travel(timezone.now() - timedelta(days=age_days)):
            notify_player(player, f"{age_days} days old")

    delete_old_notifications()

    assert list_titles(player) == ["89 days old"]

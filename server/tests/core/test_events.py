import pytest
from django.db import transaction

from core import events

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def attempted_groups(monkeypatch):
    """The groups that were sent to, in order. Sending to the group "hung" times out."""
    groups = []

    async def send_to_group(group, message):
        groups.append(group)
        if group == "hung":
            raise TimeoutError

    monkeypatch.setattr(events, "send_to_group", send_to_group)
    return groups


def publish_in_transaction(*groups):
    with transaction.atomic():
        for group in groups:
            events.publish_frame(group, {"type": "account.updated"})


def test_timeout_drops_the_later_batches_of_its_transaction(attempted_groups):
    publish_in_transaction("first", "hung", "last")

    assert attempted_groups == ["first", "hung"]


def test_transaction_after_a_timeout_is_published(attempted_groups):
    publish_in_transaction("hung")

    publish_in_transaction("next")

    assert attempted_groups == ["hung", "next"]

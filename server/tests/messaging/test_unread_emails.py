from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.utils import timezone

from accounts.models import User, UserStatus
from messaging.models import Block
from messaging.services import mark_messages_read
from messaging.tasks import send_unread_message_emails
from notifications.services import update_notification_settings
from notifications.unsubscribe import build_unsubscribe_url
from tests.factories.messaging import ConversationFactory, create_message


def create_old_message(conversation, age_minutes=15, **fields):
    sent_at = timezone.now() - timedelta(minutes=age_minutes)
    return create_message(conversation, sent_at=sent_at, **fields)


def test_email_has_the_unsubscribe_link_and_not_the_body(conversation, mailoutbox):
    create_old_message(conversation, body="Private words")

    send_unread_message_emails()

    [email] = mailoutbox
    assert email.to == [conversation.player.email]
    assert build_unsubscribe_url(conversation.player) in email.body
    assert "Private words" not in email.message().as_string()


def test_no_email_before_15_minutes(conversation, mailoutbox):
    create_old_message(conversation, age_minutes=14)

    send_unread_message_emails()

    assert mailoutbox == []


def test_several_unread_messages_send_one_email(conversation, mailoutbox):
    for _ in range(3):
        create_old_message(conversation)
        send_unread_message_emails()

    assert len(mailoutbox) == 1


def test_message_after_a_read_one_sends_a_new_email(conversation, mailoutbox):
    create_old_message(conversation)
    send_unread_message_emails()
    mark_messages_read(conversation.player, conversation.id, 1)
    create_old_message(conversation)

    send_unread_message_emails()

    assert len(mailoutbox) == 2


@pytest.mark.parametrize(
    "prevent_email",
    [
        lambda pair: mark_messages_read(pair.player, pair.id, 1),
        lambda pair: update_notification_settings(pair.player, {"message_email": False}),
        lambda pair: Block.objects.create(blocker=pair.player, blocked=pair.recruiter),
        lambda pair: User.objects.filter(id=pair.player_id).update(status=UserStatus.DELETED),
        lambda pair: User.objects.filter(id=pair.recruiter_id).update(status=UserStatus.SUSPENDED),
        lambda pair: User.objects.filter(id=pair.player_id).update(email=None),
    ],
    ids=["read", "toggle_off", "blocked", "recipient_deleted", "sender_suspended", "no_address"],
)
def test_no_email_when(conversation, mailoutbox, prevent_email):
    create_old_message(conversation)
    prevent_email(conversation)

    send_unread_message_emails()

    assert mailoutbox == []


def test_email_is_sent_by_the_run_after_an_smtp_outage(conversation, mailoutbox):
    create_old_message(conversation)
    with patch("messaging.tasks.EmailMessage.send", side_effect=ConnectionRefusedError):
        send_unread_message_emails()

    send_unread_message_emails()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    "error",
    [
        SMTPRecipientsRefused({"a@example.com": (550, b"No mailbox")}),
        SMTPDataError(554, b"Rejected"),
        ValueError(),
    ],
    ids=["address", "content", "fault"],
)
def test_one_failed_email_does_not_delay_the_others(conversation, error):
    create_old_message(conversation)
    create_old_message(ConversationFactory())

    with patch("messaging.tasks.EmailMessage.send", side_effect=[error, 1]) as send_email:
        send_unread_message_emails()

    assert send_email.call_count == 2


def test_overlapping_runs_send_each_email_once(conversation):
    create_old_message(conversation)
    create_old_message(ConversationFactory())

    with patch("messaging.tasks.send_unread_email") as send_email:
        send_email.side_effect = lambda message: send_unread_message_emails()
        send_unread_message_emails()

    assert send_email.call_count == 2


def test_deferred_email_is_sent_by_the_next_run(conversation, mailoutbox):
    create_old_message(conversation)
    deferral = SMTPRecipientsRefused({conversation.player.email: (451, b"Try again later")})
    with patch("messaging.tasks.EmailMessage.send", side_effect=deferral):
        send_unread_message_emails()

    send_unread_message_emails()

    assert len(mailoutbox) == 1

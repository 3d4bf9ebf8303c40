import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.core.mail import EmailMessage
from django.utils import timezone

from accounts.models import UserStatus
from messaging.models import Message
from messaging.policy import get_send_refusal
from messaging.selectors import get_display_name
from notifications.selectors import get_notification_settings
from notifications.unsubscribe import build_unsubscribe_headers, build_unsubscribe_url

UNREAD_EMAIL_DELAY = timedelta(minutes=15)

logger = logging.getLogger(__name__)


def is_email_needed(message: Message) -> bool:
    """Only the first of a conversation's unread messages sends an email."""
    sender, recipient = message.sender, message.recipient
    earlier_unread_messages = recipient.received_messages.filter(
        conversation_id=message.conversation_id, read_at=None, sequence__lt=message.sequence
    )
    return (
        sender.status == UserStatus.ACTIVE
        and get_send_refusal(sender, recipient) is None
        and get_notification_settings(recipient).message_email
        and not earlier_unread_messages.exists()
    )


def send_unread_email(message: Message) -> None:
    recipient = message.recipient
    email = EmailMessage(
        subject="You have an unread message on FirstPick",
        body=(
            f"{get_display_name(message.sender)} sent you a message. "
            "Open FirstPick to read it.\n\n"
            f"To stop these emails: {build_unsubscribe_url(recipient)}\n"
        ),
        to=[str(recipient.email)],
        headers=build_unsubscribe_headers(recipient),
    )
    try:
        email.send()
    except SMTPRecipientsRefused:
        logger.warning("The mail server refused the address of user %s", recipient.id)


@shared_task
def send_unread_message_emails() -> None:
    due_messages = Message.objects.filter(
        is_email_pending=True, sent_at__lte=timezone.now() - UNREAD_EMAIL_DELAY
    )
    for message_id in list(due_messages.order_by("sent_at").values_list("id", flat=True)):
        # The update claims the message, so that overlapping runs never both send its email.
        if not due_messages.filter(id=message_id).update(is_email_pending=False):
            continue
        message = Message.objects.select_related("sender", "recipient").get(id=message_id)
        try:
            if is_email_needed(message):
                send_unread_email(message)
        except OSError:
            logger.warning("The mail server is unavailable; the next run sends the unread emails")
            Message.objects.filter(id=message_id, read_at=None).update(is_email_pending=True)
            return

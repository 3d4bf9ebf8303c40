import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from django.core.mail import EmailMessage
from django.utils import timezone

from accounts.models import UserStatus
from core.failures import isolate_failure
from messaging.models import Message
from messaging.policy import get_send_refusal
from messaging.selectors import get_display_name
from notifications.selectors import get_notification_settings
from notifications.unsubscribe import build_unsubscribe_headers, build_unsubscribe_url

UNREAD_EMAIL_DELAY = timedelta(minutes=15)
# An SMTP reply of 4xx asks for a later attempt, and one of 5xx is final.
PERMANENT_SMTP_CODE = 500

logger = logging.getLogger(__name__)


def is_email_needed(message: Message) -> bool:
    """Only the first of a conversation's unread messages sends an email."""
    sender, recipient = message.sender, message.recipient
    earlier_unread_messages = recipient.received_messages.filter(
        conversation_id=message.conversation_id, read_at=None, sequence__lt=message.sequence
    )
    return (
        recipient.email is not None
        and sender.status == UserStatus.ACTIVE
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
    email.send()


def is_permanent(error: SMTPDataError | SMTPRecipientsRefused) -> bool:
    if isinstance(error, SMTPDataError):
        return error.smtp_code >= PERMANENT_SMTP_CODE
    return all(code >= PERMANENT_SMTP_CODE for code, _ in error.recipients.values())


def requeue_email(message_id: UUID) -> None:
    Message.objects.filter(id=message_id, read_at=None).update(is_email_pending=True)


@shared_task
def send_unread_message_emails() -> None:
    due_messages = Message.objects.filter(
        is_email_pending=True, sent_at__lte=timezone.now() - UNREAD_EMAIL_DELAY
    )
    for message_id in list(due_messages.order_by("sent_at").values_list("id", flat=True)):
        # The update claims the message, so that overlapping runs never both send its email.
        if not due_messages.filter(id=message_id).update(is_email_pending=False):
            continue
        with isolate_failure("send_unread_email", message_id):
            message = Message.objects.select_related("sender", "recipient").get(id=message_id)
            try:
                if is_email_needed(message):
                    send_unread_email(message)
            except (SMTPDataError, SMTPRecipientsRefused) as error:
                logger.warning("The mail server refused the email for message %s", message_id)
                if not is_permanent(error):
                    requeue_email(message_id)
            except OSError:
                logger.warning("The mail server is unavailable; the next run sends the emails")
                requeue_email(message_id)
                return

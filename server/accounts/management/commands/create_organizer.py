from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import ValidationError

from accounts.serializers import NormalizedEmailField
from accounts.services import create_organizer
from core.errors import ConflictError


class Command(BaseCommand):
    help = "Create an Organizer account, which then signs in with an email code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        try:
            organizer = create_organizer(NormalizedEmailField().run_validation(email))
        except ValidationError:
            raise CommandError(f"email must be an email address, got {email!r}") from None
        except ConflictError as error:
            raise CommandError(error.message) from None
        self.stdout.write(f"{organizer.email} is an Organizer.")

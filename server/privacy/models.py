from django.db import models

from accounts.models import User


class PendingPurge(models.Model):
    """A deleted user whose data the daily purge has yet to erase."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")

from typing import Any

from rest_framework import serializers

from notifications.models import DevicePlatform, Notification, NotificationSettings


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    class Meta:
        model = Notification
        fields = ["id", "kind", "title", "body", "path", "created_at", "read_at"]
        read_only_fields = fields


class UnreadNotificationsSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()


class MarkNotificationsReadSerializer(serializers.Serializer[Any]):
    created_until = serializers.DateTimeField(
        help_text="The created_at of the newest notification that the user has seen."
    )


class NotificationSettingsSerializer(serializers.ModelSerializer[NotificationSettings]):
    class Meta:
        model = NotificationSettings
        exclude = ["user"]


class DeviceSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=512)
    platform = serializers.ChoiceField(DevicePlatform.choices)

from django.urls import path

from notifications import views
from notifications.unsubscribe import UnsubscribeView

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/unread", views.UnreadNotificationsView.as_view()),
    path("notifications/read", views.MarkNotificationsReadView.as_view()),
    path("me/notification-settings", views.NotificationSettingsView.as_view()),
    path("devices", views.DeviceListView.as_view()),
    path("unsubscribe/<str:token>", UnsubscribeView.as_view()),
]

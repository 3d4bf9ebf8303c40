from django.urls import include, path

from core.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("notifications.urls")),
    path("", include("games.urls")),
    path("", include("schools.urls")),
    path("", include("players.urls")),
    path("", include("scores.urls")),
    path("", include("clips.urls")),
    path("", include("tournaments.urls")),
    path("", include("recruiting.urls")),
    path("", include("messaging.urls")),
    path("", include("moderation.urls")),
    path("", include("privacy.urls")),
]

handler400 = "core.errors.render_bad_request"
handler404 = "core.errors.render_not_found"
handler500 = "core.errors.render_server_error"

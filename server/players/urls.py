from django.urls import path

from players import views

urlpatterns = [
    path("players", views.PlayerListView.as_view()),
    path("players/age-check", views.AgeCheckView.as_view()),
    path("players/check", views.ProfileCheckView.as_view()),
    path("players/count", views.PlayerCountView.as_view()),
    path("players/<uuid:player_id>", views.PlayerDetailView.as_view()),
    path("players/<uuid:player_id>/game-entries", views.GameEntryListView.as_view()),
    path(
        "players/<uuid:player_id>/game-entries/<uuid:game_id>", views.GameEntryDetailView.as_view()
    ),
    path("players/<uuid:player_id>/gpa-verification", views.GpaVerificationView.as_view()),
]

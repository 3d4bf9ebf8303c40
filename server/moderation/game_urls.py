from django.urls import path

from moderation.game_views import GameEditView

urlpatterns = [
    path("games/<uuid:game_id>", GameEditView.as_view()),
]

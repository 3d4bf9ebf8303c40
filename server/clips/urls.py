from django.urls import path

from clips import views

urlpatterns = [
    path("clips", views.ClipListView.as_view()),
    path("clips/check", views.ClipCheckView.as_view()),
    path("clips/<uuid:clip_id>", views.ClipView.as_view()),
    path("players/<uuid:player_id>/clips", views.PlayerClipListView.as_view()),
]

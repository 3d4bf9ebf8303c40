from django.urls import path

from games import views

urlpatterns = [
    path("games", views.GameListView.as_view()),
]

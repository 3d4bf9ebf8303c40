from django.urls import path

from scores import views

urlpatterns = [
    path("rankings", views.RankingsView.as_view()),
    path("me/score", views.ScoreSummaryView.as_view()),
    path("me/score-events", views.ScoreEventListView.as_view()),
]

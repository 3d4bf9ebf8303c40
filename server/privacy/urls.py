from django.urls import path

from privacy import views

urlpatterns = [
    path("me", views.CurrentUserView.as_view()),
]

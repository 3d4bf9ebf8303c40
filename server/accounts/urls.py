from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code/request", views.SendCodeView.as_view()),
    path("auth/code/verify", views.VerifyCodeView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/renew", views.RenewSessionView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]

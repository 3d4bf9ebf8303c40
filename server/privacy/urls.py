from django.urls import path

from privacy import views
from privacy.pages import DeleteAccountPageView, LegalPageView

urlpatterns = [
    path("me", views.CurrentUserView.as_view()),
    path("me/export", views.DataExportView.as_view()),
    path("legal/contact", views.SupportContactView.as_view()),
    path("legal/terms", LegalPageView.as_view(template_name="privacy/terms.html")),
    path("legal/privacy", LegalPageView.as_view(template_name="privacy/privacy.html")),
    path(
        "legal/community-rules", LegalPageView.as_view(template_name="privacy/community_rules.html")
    ),
    path("legal/delete-account", DeleteAccountPageView.as_view()),
]

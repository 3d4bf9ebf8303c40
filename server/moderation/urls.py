from django.urls import path

from moderation import console_views, game_views, report_views

urlpatterns = [
    path("reports", report_views.ReportListView.as_view()),
    path("reports/<uuid:report_id>", report_views.ReportDetailView.as_view()),
    path("reports/<uuid:report_id>/resolve", report_views.ResolveReportView.as_view()),
    path("games/<uuid:game_id>", game_views.GameEditView.as_view()),
    path("console", console_views.ConsoleCountsView.as_view()),
    path("audit-log", console_views.AuditLogView.as_view()),
    path("users", console_views.UserListView.as_view()),
    path("users/<uuid:user_id>", console_views.UserDetailView.as_view()),
    path("users/<uuid:user_id>/suspend", console_views.SuspendUserView.as_view()),
    path("users/<uuid:user_id>/reinstate", console_views.ReinstateUserView.as_view()),
]

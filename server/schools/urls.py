from django.urls import path

from schools import approval_views, logo_views, recruiter_views

# GET /schools and /schools/{id} include the viewer's fit, so they are in recruiting.urls.
urlpatterns = [
    path("school-directory", recruiter_views.SchoolDirectoryView.as_view()),
    path("recruiters", recruiter_views.RecruiterCreateView.as_view()),
    path("recruiters/<uuid:recruiter_id>", recruiter_views.RecruiterUpdateView.as_view()),
    path("recruiters/<uuid:recruiter_id>/approve", approval_views.ApproveRecruiterView.as_view()),
    path("recruiters/<uuid:recruiter_id>/reject", approval_views.RejectRecruiterView.as_view()),
    path("recruiters/<uuid:recruiter_id>/revoke", approval_views.RevokeRecruiterView.as_view()),
    path("schools/<uuid:school_id>/approve", approval_views.ApproveSchoolView.as_view()),
    path("schools/<uuid:school_id>/reject", approval_views.RejectSchoolView.as_view()),
    path("schools/<uuid:school_id>/unlist", approval_views.UnlistSchoolView.as_view()),
    path("schools/<uuid:school_id>/relist", approval_views.RelistSchoolView.as_view()),
    path("schools/<uuid:school_id>/logo", logo_views.SchoolLogoView.as_view()),
    path("approvals/recruiters", approval_views.PendingRecruiterListView.as_view()),
    path("approvals/schools", approval_views.RequestedSchoolListView.as_view()),
]

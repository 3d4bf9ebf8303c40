from django.urls import path

from schools import logo_views

# GET /schools and /schools/{id} include the viewer's fit, so they are in recruiting.urls.
urlpatterns = [
    path("schools/<uuid:school_id>/logo", logo_views.SchoolLogoView.as_view()),
]

from django.urls import path

from recruiting import interest_views, pipeline_views, saved_filter_views, school_views

urlpatterns = [
    path("schools", school_views.SchoolListView.as_view()),
    path("schools/<uuid:school_id>", school_views.SchoolDetailView.as_view()),
    path("schools/<uuid:school_id>/openings", school_views.OpeningListView.as_view()),
    path(
        "schools/<uuid:school_id>/openings/<uuid:opening_id>",
        school_views.OpeningDetailView.as_view(),
    ),
    path("schools/<uuid:school_id>/follow", interest_views.SchoolFollowView.as_view()),
    path("me/commitment", interest_views.CommitmentView.as_view()),
    path("me/profile-views", interest_views.ProfileViewListView.as_view()),
    path("me/scouting-schools", interest_views.ScoutingActivityListView.as_view()),
    path("players/<uuid:player_id>/views", interest_views.RecordProfileViewView.as_view()),
    path("recruiter-home", pipeline_views.RecruiterHomeView.as_view()),
    path("saved-players", pipeline_views.SavedPlayerListView.as_view()),
    path("saved-players/<uuid:player_id>", pipeline_views.SavedPlayerDetailView.as_view()),
    path("pipeline", pipeline_views.PipelineView.as_view()),
    path("pipeline/comparison", pipeline_views.ComparisonView.as_view()),
    path("pipeline/export", pipeline_views.PipelineExportView.as_view()),
    path("saved-filters", saved_filter_views.SavedFilterListView.as_view()),
    path(
        "saved-filters/<uuid:saved_filter_id>", saved_filter_views.SavedFilterDetailView.as_view()
    ),
    path("new-matches", saved_filter_views.NewMatchListView.as_view()),
    path("new-matches/seen", saved_filter_views.SeenMatchesView.as_view()),
]

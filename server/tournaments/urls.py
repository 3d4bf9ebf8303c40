from django.urls import path

from tournaments.views import entrants, matches, tournaments

TOURNAMENT = "tournaments/<uuid:tournament_id>"
ENTRANT = f"{TOURNAMENT}/entrants/<uuid:player_id>"
MATCH = "matches/<uuid:match_id>"

urlpatterns = [
    path("tournaments", tournaments.TournamentListView.as_view()),
    path(TOURNAMENT, tournaments.TournamentView.as_view()),
    path(f"{TOURNAMENT}/close", tournaments.CloseRegistrationView.as_view()),
    path(f"{TOURNAMENT}/cancel", tournaments.CancelTournamentView.as_view()),
    path(f"{TOURNAMENT}/registration", tournaments.RegistrationView.as_view()),
    path(f"{TOURNAMENT}/check-in", tournaments.CheckInView.as_view()),
    path(f"{TOURNAMENT}/scouting", tournaments.ScoutingView.as_view()),
    path(f"{TOURNAMENT}/bracket", tournaments.BracketView.as_view()),
    path(f"{TOURNAMENT}/participants", entrants.ParticipantListView.as_view()),
    path(f"{TOURNAMENT}/entrants", entrants.EntrantListView.as_view()),
    path(f"{TOURNAMENT}/seed", entrants.SeedingView.as_view()),
    path(f"{TOURNAMENT}/start-matches", matches.StartReadyMatchesView.as_view()),
    path(ENTRANT, entrants.EntrantView.as_view()),
    path(f"{ENTRANT}/disqualification", entrants.DisqualificationView.as_view()),
    path("matches", matches.MatchQueueView.as_view()),
    path("matches/counts", matches.QueueCountsView.as_view()),
    path(MATCH, matches.MatchView.as_view()),
    path(f"{MATCH}/start", matches.StartMatchView.as_view()),
    path(f"{MATCH}/running-score", matches.RunningScoreView.as_view()),
    path(f"{MATCH}/result", matches.ResultView.as_view()),
    path(f"{MATCH}/forfeit", matches.ForfeitView.as_view()),
    path(f"{MATCH}/score-report", matches.ScoreReportView.as_view()),
    path(f"{MATCH}/dispute", matches.DisputeView.as_view()),
    path(f"{MATCH}/resolve", matches.ResolveView.as_view()),
    path(f"{MATCH}/resolve/preview", matches.RulingPreviewView.as_view()),
    path("me/matches", matches.UpcomingMatchListView.as_view()),
    path("players/<uuid:player_id>/tournaments", tournaments.TournamentHistoryView.as_view()),
]

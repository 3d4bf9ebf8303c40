from django.apps import apps

from audit.models import AuditLogEntry
from players.models import PlayerProfile, ScoreEvent
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.tournaments import TournamentFactory, create_entrants
from tournaments.choices import TournamentState


def get_body(response):
    assert response.status_code < 300, response.content
    return response.json() if response.content else None


def get_refusal(response):
    return response.status_code, response.json()["code"]


def dump_tables():
    """Return every row that a refused request must leave alone."""
    models = [*apps.get_app_config("tournaments").get_models(), ScoreEvent, AuditLogEntry]
    return [list(model.objects.order_by("pk").values()) for model in [*models, PlayerProfile]]


class BracketDriver:
    """Seeds a tournament and runs it over HTTP. Players are addressed by seed."""

    def __init__(self, player_count, capacity=256):
        self.tournament = TournamentFactory(capacity=capacity, state=TournamentState.CLOSED)
        self.path = f"/tournaments/{self.tournament.id}"
        self.players = dict(enumerate(create_entrants(self.tournament, player_count), start=1))
        self.organizer = OrganizerFactory()
        self.client = create_client(self.organizer)
        get_body(self.client.post(f"{self.path}/seed"))

    def list_matches(self, round_number=None):
        matches = get_body(self.client.get(f"{self.path}/bracket"))["matches"]
        return [match for match in matches if round_number in (None, match["round"])]

    def list_pairs(self, round_number):
        return [(match["seed_a"], match["seed_b"]) for match in self.list_matches(round_number)]

    def get_match(self, round_number, slot):
        return self.list_matches(round_number)[slot]

    def get_match_path(self, round_number, slot):
        return f"/matches/{self.tournament.matches.get(round=round_number, slot=slot).id}"

    def post(self, position, action, seed=None, **body):
        """Post to the match at (round, slot), as the player with seed or else as the organizer."""
        client = self.get_client(seed) if seed else self.client
        return client.post(f"{self.get_match_path(*position)}/{action}", body)

    def get_detail(self, position, seed=None):
        client = self.get_client(seed) if seed else self.client
        return get_body(client.get(self.get_match_path(*position)))

    def get_client(self, seed):
        return create_client(self.players[seed])

    def record_result(self, position, score_a=2, score_b=0):
        return get_body(self.post(position, "result", score_a=score_a, score_b=score_b))

    def record_forfeit(self, position, side):
        return get_body(self.post(position, "forfeit", forfeit=side))

    def dispute_result(self, position, seed):
        return get_body(self.post(position, "dispute", seed, reason="The score is wrong"))

    def resolve_match(self, position, **body):
        return get_body(self.post(position, "resolve", note="Checked the replay", **body))

    def get_disqualification_path(self, seed):
        return f"{self.path}/entrants/{self.players[seed].pk}/disqualification"

    def disqualify_player(self, seed):
        get_body(self.client.post(self.get_disqualification_path(seed)))

    def play_to_end(self):
        """Let the better seed win every remaining match."""
        while ready_matches := [
            match for match in self.list_matches() if match["state"] == "ready"
        ]:
            for match in ready_matches:
                scores = (2, 0) if match["seed_a"] < match["seed_b"] else (0, 2)
                self.record_result((match["round"], match["slot"]), *scores)

    def get_state(self):
        return get_body(self.client.get(self.path))["state"]

    def list_player_values(self, field_name):
        values = dict(PlayerProfile.objects.values_list("pk", field_name))
        return [values.get(player.user_id) for player in self.players.values()]

    def list_scores(self):
        return self.list_player_values("varsity_score")

    def list_places(self):
        registrations = self.tournament.registrations.order_by("seed")
        return list(registrations.values_list("final_place", flat=True))

    def list_notice_titles(self, seed):
        notifications = self.players[seed].user.notifications.order_by("created_at")
        return list(notifications.values_list("title", flat=True))

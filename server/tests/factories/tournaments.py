from datetime import timedelta

import factory
from django.utils import timezone

from tests.factories.accounts import OrganizerFactory
from tests.factories.games import GameFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import SchoolFactory
from tournaments.choices import TournamentState
from tournaments.models import Registration, ScoutingSchool, Tournament
from tournaments.services.seeding import announce_seeding, seed_bracket


class TournamentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Tournament

    game = factory.SubFactory(GameFactory)
    name = factory.Sequence(lambda index: f"Open {index}")
    capacity = 8
    state = TournamentState.OPEN
    reg_opens = factory.LazyFunction(lambda: timezone.now() - timedelta(days=1))
    reg_closes = factory.LazyAttribute(lambda tournament: tournament.reg_opens + timedelta(days=2))
    starts_at = factory.LazyAttribute(lambda tournament: tournament.reg_closes + timedelta(days=1))


class RegistrationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Registration

    tournament = factory.SubFactory(TournamentFactory)
    player = factory.LazyFunction(lambda: PlayerFactory().user)


class ScoutingSchoolFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ScoutingSchool

    tournament = factory.SubFactory(TournamentFactory)
    school = factory.SubFactory(SchoolFactory)


def create_entrants(tournament, player_count):
    """Register new players, a second apart. With equal scores, the first is seed 1."""
    players = PlayerFactory.create_batch(player_count)
    for index, player in enumerate(players):
        registered_at = tournament.reg_opens + timedelta(seconds=index)
        RegistrationFactory(tournament=tournament, player=player.user, registered_at=registered_at)
    return players


def create_live_tournament(players, **fields):
    """Return a tournament that is seeded with players."""
    tournament = TournamentFactory(state=TournamentState.CLOSED, **fields)
    for player in players:
        RegistrationFactory(tournament=tournament, player=player.user)
    seed_bracket(OrganizerFactory(), tournament.id)
    announce_seeding(tournament.id)
    tournament.refresh_from_db()
    return tournament

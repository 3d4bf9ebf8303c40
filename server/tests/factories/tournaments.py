from datetime import timedelta

import factory
from django.utils import timezone

from tests.factories.games import GameFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import SchoolFactory
from tournaments.choices import TournamentState
from tournaments.models import Registration, ScoutingSchool, Tournament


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

import factory

from recruiting.models import Opening, SavedPlayer
from tests.factories.games import GameFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory, SchoolFactory


class OpeningFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Opening

    school = factory.SubFactory(SchoolFactory)
    game = factory.SubFactory(GameFactory)


class SavedPlayerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SavedPlayer

    recruiter = factory.SubFactory(RecruiterFactory)
    player = factory.SubFactory(PlayerFactory)

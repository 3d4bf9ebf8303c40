import factory

from accounts.models import Role
from players.gamer_tags import build_gamer_tag_key
from players.models import GameEntry, PlayerProfile, Visibility
from tests.factories.accounts import UserFactory
from tests.factories.games import GameFactory


class PlayerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PlayerProfile

    user = factory.SubFactory(UserFactory, role=Role.PLAYER)
    display_name = factory.Sequence(lambda index: f"Player {index}")
    gamer_tag = factory.Sequence(lambda index: f"tag{index}")
    gamer_tag_key = factory.LazyAttribute(lambda player: build_gamer_tag_key(player.gamer_tag))
    grad_year = 2028
    state = "OH"
    visibility = Visibility.PUBLIC


class GameEntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GameEntry

    player = factory.SubFactory(PlayerFactory)
    game = factory.SubFactory(GameFactory)
    rank_tier = 5

import factory
from django.utils import timezone

from accounts.models import Role, User
from players.entry_copies import build_entry_copies
from players.gamer_tags import build_gamer_tag_key
from players.models import GameEntry, PlayerProfile, Visibility
from players.search_terms import index_player_names
from tests.factories.accounts import UserFactory
from tests.factories.games import GameFactory


class PlayerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PlayerProfile
        skip_postgeneration_save = True

    user = factory.SubFactory(UserFactory, role=Role.PLAYER)
    display_name = factory.Sequence(lambda index: f"Player {index}")
    gamer_tag = factory.Sequence(lambda index: f"tag{index}")
    gamer_tag_key = factory.LazyAttribute(lambda player: build_gamer_tag_key(player.gamer_tag))
    grad_year = 2028
    state = "OH"
    visibility = Visibility.PUBLIC

    @factory.post_generation
    def search_terms(self, create, extracted):
        if create:
            index_player_names([self])


class RankablePlayerFactory(PlayerFactory):
    completed_match_count = 1


class GameEntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GameEntry

    player = factory.SubFactory(PlayerFactory)
    game = factory.SubFactory(GameFactory)
    rank_tier = 5

    @classmethod
    def _adjust_kwargs(cls, **kwargs):
        return kwargs | build_entry_copies(kwargs["player"])


def build_new_player_body(**overrides):
    """Return a valid body for POST /players."""
    current_year = timezone.now().year
    return {
        "display_name": "Maya O.",
        "gamer_tag": "mayflick",
        "grad_year": current_year + 1,
        "state": "OH",
        "birth_year": current_year - 16,
        "birth_month": 6,
        "accepts_terms": True,
        **overrides,
    }


def create_players_in_bulk(player_count, **fields):
    users = User.objects.bulk_create(UserFactory.build_batch(player_count, role=Role.PLAYER))
    return PlayerProfile.objects.bulk_create(
        PlayerFactory.build(user=user, **fields) for user in users
    )

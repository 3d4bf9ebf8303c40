import factory

from clips.models import Clip, ClipSource, ClipStatus
from tests.factories.games import GameFactory
from tests.factories.players import PlayerFactory


class ClipFactory(factory.django.DjangoModelFactory):
    """A ready link. It does not update the player's ready_clip_count."""

    class Meta:
        model = Clip

    player = factory.SubFactory(PlayerFactory)
    game = factory.SubFactory(GameFactory)
    title = factory.Sequence(lambda index: f"Highlight {index}")
    source = ClipSource.LINK
    url = "https://www.youtube.com/watch?v=abcdefghijk"
    status = ClipStatus.READY

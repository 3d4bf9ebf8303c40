import factory

from games.models import Game


class GameFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Game

    name = factory.Sequence(lambda index: f"Game {index}")
    team_size = 5
    tier_names = factory.LazyFunction(lambda: [f"Tier {tier}" for tier in range(1, 11)])
    roles = factory.LazyFunction(lambda: ["Duelist", "Support"])
    suggested_stats = factory.LazyFunction(lambda: ["K/D"])


def build_game_body(**overrides):
    """Return a valid body for POST /games and PUT /games/{id}."""
    return {**factory.build(dict, FACTORY_CLASS=GameFactory), **overrides}

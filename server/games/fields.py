from typing import Any

from rest_framework import serializers

from games.models import Game

MISSING_GAME_MESSAGE = "Choose a game from the list."


class GameField(serializers.PrimaryKeyRelatedField[Game]):
    """Reads the id of a game, and gives the Game."""

    queryset = Game.objects.all()
    default_error_messages = {
        "required": MISSING_GAME_MESSAGE,
        "null": MISSING_GAME_MESSAGE,
        "does_not_exist": MISSING_GAME_MESSAGE,
    }

    def __init__(self, **kwargs: Any) -> None:
        id_field = serializers.UUIDField(error_messages={"invalid": MISSING_GAME_MESSAGE})
        super().__init__(pk_field=id_field, **kwargs)


def validate_game_role(game: Game, role: str) -> None:
    """Refuse a role that game does not have. An empty role means none."""
    if role and role not in game.roles:
        raise serializers.ValidationError({"role": f"Choose one of {game.name}'s roles."})

from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from audit.services import record_organizer_action
from core.errors import ConflictError, InvalidFieldError
from games.models import Game

# Maps a role that a game no longer has to its new name, or to "" when it was removed.
RoleChanges = dict[str, str]


def save_game(game: Game) -> None:
    if Game.objects.exclude(id=game.id).filter(name__iexact=game.name).exists():
        raise InvalidFieldError("name", "There's already a game with that name.")
    game.save()


@transaction.atomic
def create_game(organizer: User, game_fields: dict[str, Any]) -> Game:
    game = Game(**game_fields)
    save_game(game)
    record_organizer_action(organizer, "game.create", game.id, f"Added {game.name}")
    return game


def describe_role_changes(role_changes: RoleChanges) -> str:
    return " ".join(
        f"Renamed the role {old_role} to {new_role}."
        if new_role
        else f"Removed the role {old_role}."
        for old_role, new_role in role_changes.items()
    )


@transaction.atomic
def update_game(
    organizer: User, game_id: UUID, game_fields: dict[str, Any], renamed_roles: dict[str, str]
) -> tuple[Game, RoleChanges]:
    """Replace the game's fields. The caller applies the role changes to the rows that use them."""
    game = get_object_or_404(Game.objects.select_for_update(no_key=True), id=game_id)
    if not renamed_roles.keys() <= set(game.roles):
        raise ConflictError("This game's roles have changed since you opened it. Open it again.")
    removed_roles = {role: "" for role in game.roles if role not in game_fields["roles"]}
    role_changes = removed_roles | renamed_roles

    for field_name, value in game_fields.items():
        setattr(game, field_name, value)
    save_game(game)
    note = describe_role_changes(role_changes)
    record_organizer_action(organizer, "game.update", game.id, f"Edited {game.name}", note=note)
    return game, role_changes

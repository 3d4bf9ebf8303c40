"""Edits a game together with the rows of later packages that refer to its roles by name."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Case, Value, When

from accounts.models import User
from games.models import Game
from games.services import RoleChanges, update_game
from players.models import GameEntry
from recruiting.models import Opening, SavedFilter
from tournaments.services.points import lock_existing_players


def apply_role_changes(game: Game, role_changes: RoleChanges) -> None:
    # One UPDATE for all roles, so that two of them can swap names.
    new_role = Case(*(When(role=old, then=Value(new)) for old, new in role_changes.items()))
    entries = GameEntry.objects.filter(game=game, role__in=role_changes)
    # A result writes its players' entries too, under these locks.
    lock_existing_players(entries.values_list("player_id", flat=True))
    entries.update(role=new_role)
    Opening.objects.filter(game=game, role__in=role_changes).update(role=new_role)

    for saved_filter in SavedFilter.objects.filter(criteria__game_id=str(game.id)):
        if saved_filter.criteria.get("role") in role_changes:
            if role := role_changes[saved_filter.criteria.pop("role")]:
                saved_filter.criteria["role"] = role
            saved_filter.save(update_fields=["criteria"])


@transaction.atomic
def edit_game(
    organizer: User, game_id: UUID, *, renamed_roles: dict[str, str], **game_fields: Any
) -> Game:
    game, role_changes = update_game(organizer, game_id, game_fields, renamed_roles)
    if role_changes:
        apply_role_changes(game, role_changes)
    return game

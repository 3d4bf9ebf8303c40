"""Changes to a school's profile and openings. Every opening is in one of the school's games."""

from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import Role, User
from core.errors import ConflictError, InvalidFieldError, NotFoundError
from games.models import Game
from recruiting.models import Opening
from schools.models import School
from schools.profiles import lock_school, record_school_edit

MAX_OPENINGS = 20


def set_school_games(school: School, games: list[Game]) -> None:
    stranded_opening = school.openings.exclude(game__in=games).first()
    if stranded_opening is not None:
        name = stranded_opening.game.name
        raise InvalidFieldError("games", f"Close your {name} opening before you remove {name}.")
    school.games.set(games)


def refuse_identity_change(school: School, changes: dict[str, Any]) -> None:
    """An Organizer verified the name and state. Changing them would pass for another college."""
    for name in ("name", "state"):
        if name in changes and changes[name] != getattr(school, name):
            message = f"A verified school's {name} can't be edited. Contact support."
            raise InvalidFieldError(name, message)


@transaction.atomic
def update_school(editor: User, school: School, changes: dict[str, Any]) -> School:
    school = lock_school(school)
    if editor.role != Role.ORGANIZER:
        refuse_identity_change(school, changes)
    for name, value in changes.items():
        if name == "games":
            set_school_games(school, value)
        else:
            setattr(school, name, value)
    school.save()
    record_school_edit(editor, school, f"Edited the page of {school.name}")
    return school


def get_opening(school: School, opening_id: UUID) -> Opening:
    opening = school.openings.filter(id=opening_id).first()
    if opening is None:
        raise NotFoundError("That opening has been closed.")
    return opening


def save_opening(opening: Opening, fields: dict[str, Any]) -> Opening:
    for name, value in fields.items():
        setattr(opening, name, value)
    opening.save()
    opening.school.games.add(opening.game)
    return opening


@transaction.atomic
def create_opening(school: School, fields: dict[str, Any]) -> Opening:
    if lock_school(school).openings.count() >= MAX_OPENINGS:
        raise ConflictError(
            f"A school can list up to {MAX_OPENINGS} openings. Close one first.",
            code="opening_limit",
        )
    return save_opening(Opening(school=school), fields)


@transaction.atomic
def replace_opening(school: School, opening_id: UUID, fields: dict[str, Any]) -> Opening:
    return save_opening(get_opening(lock_school(school), opening_id), fields)


def delete_opening(school: School, opening_id: UUID) -> None:
    get_opening(school, opening_id).delete()

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import Role, User
from accounts.services import complete_onboarding, erase_new_account
from audit.services import record_organizer_action
from core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from games.models import Game
from notifications.models import NotificationKind
from notifications.services import NotificationDraft, send_notifications
from players.entry_copies import build_entry_copies, update_entry_copies
from players.gamer_tags import build_gamer_tag_key
from players.ledger import grant_profile_bonus_if_earned, lock_player
from players.models import GameEntry, PlayerProfile
from players.search_terms import index_player_names

MINIMUM_AGE_YEARS = 13


class GamerTagTakenError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__(
            "gamer_tag", "That gamer tag is taken. Try another.", code="gamer_tag_taken"
        )


def require_free_gamer_tag(gamer_tag: str) -> None:
    if PlayerProfile.objects.filter(gamer_tag_key=build_gamer_tag_key(gamer_tag)).exists():
        raise GamerTagTakenError


def enforce_minimum_age(user: User, *, birth_year: int, birth_month: int) -> None:
    """Erase user and refuse, unless the month of the 13th birthday has ended.

    The day of birth is not asked, so during that month the user may still be 12.
    """
    today = timezone.now()
    if (birth_year + MINIMUM_AGE_YEARS, birth_month) < (today.year, today.month):
        return
    erase_new_account(user)
    raise ForbiddenError(
        "Sorry, you can't join FirstPick yet. We've erased your account and kept none of "
        "your details.",
        code="under_age",
    )


def save_profile(player: PlayerProfile) -> None:
    """Save a new or locked player with the values derived from its name and gamer tag."""
    player.gamer_tag_key = build_gamer_tag_key(player.gamer_tag)
    player.changed_at = timezone.now()
    try:
        with transaction.atomic():
            player.save()
    except IntegrityError:
        raise GamerTagTakenError from None
    index_player_names([player])


@transaction.atomic
def create_player(
    user: User, profile_fields: dict[str, Any], game_entries: list[dict[str, Any]]
) -> PlayerProfile:
    complete_onboarding(user, Role.PLAYER)
    player = PlayerProfile(user=user, **profile_fields)
    save_profile(player)
    GameEntry.objects.bulk_create(
        GameEntry(player=player, **entry, **build_entry_copies(player)) for entry in game_entries
    )
    return player


@transaction.atomic
def update_profile(player_id: UUID, changes: dict[str, Any]) -> None:
    player = lock_player(player_id)
    if not player.is_active:
        # Deleted since the request began. Saving would reserve the freed gamer tag again.
        raise NotFoundError
    if changes.get("gpa", player.gpa) != player.gpa:
        player.gpa_verified = False
    for field_name, value in changes.items():
        setattr(player, field_name, value)
    save_profile(player)
    update_entry_copies(player)
    grant_profile_bonus_if_earned(player_id)


@transaction.atomic
def mark_player_changed(player_id: UUID, **changes: Any) -> None:
    """Write changes and changed_at. This locks the player's row until the transaction ends."""
    players = PlayerProfile.objects.filter(user_id=player_id)
    if players.update(changed_at=timezone.now(), **changes) and changes:
        update_entry_copies(players.get())


@transaction.atomic
def save_game_entry(player_id: UUID, game: Game, **entry_fields: Any) -> None:
    """Create or replace the player's entry for game."""
    mark_player_changed(player_id)
    copies = build_entry_copies(lock_player(player_id))
    GameEntry.objects.update_or_create(
        player_id=player_id,
        game=game,
        defaults={**entry_fields, **copies, "updated_at": timezone.now()},
    )
    grant_profile_bonus_if_earned(player_id)


@transaction.atomic
def delete_game_entry(player_id: UUID, game_id: UUID) -> None:
    mark_player_changed(player_id)
    GameEntry.objects.filter(player_id=player_id, game_id=game_id).delete()


@transaction.atomic
def set_gpa_verification(
    organizer: User, player_id: UUID, *, gpa: Decimal, gpa_verified: bool
) -> None:
    """Set gpa_verified, provided that the player's GPA is still the gpa that organizer saw."""
    player = lock_player(player_id)
    if player.gpa != gpa:
        raise ConflictError(
            "This player's GPA changed since you opened the profile. Check the new one first.",
            code="gpa_changed",
        )
    if player.gpa_verified == gpa_verified:
        return
    player.gpa_verified = gpa_verified
    player.save(update_fields=["gpa_verified"])

    # The audit log outlives the account, so it never holds the GPA itself.
    if gpa_verified:
        action, summary, title = "player.verify_gpa", "Verified a GPA", "Your GPA is verified"
    else:
        action, summary = "player.unverify_gpa", "Removed a GPA verification"
        title = "Your GPA now shows as self-reported"
    record_organizer_action(organizer, action, player_id, summary, subject_user_id=player_id)
    send_notifications(
        [
            NotificationDraft(
                player_id, NotificationKind.ACCOUNT, title, path=f"/players/{player_id}"
            )
        ]
    )

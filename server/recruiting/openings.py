"""Describes an opening: its requirements in words, and the search for players who meet them."""

from typing import Any

from django.utils.text import get_text_list

from players.models import PlayerProfile
from recruiting.fit import Fit, list_fits
from recruiting.models import Opening
from schools.models import School


def build_search_criteria(opening: Opening) -> dict[str, Any]:
    criteria = {
        "game_id": opening.game_id,
        "role": opening.role,
        "grad_year": opening.grad_years,
        "min_rank_tier": opening.min_rank_tier,
        "min_gpa": opening.min_gpa,
    }
    return {name: value for name, value in criteria.items() if value not in (None, "", [])}


def build_requirement_texts(opening: Opening) -> dict[str, str]:
    """Map the kind of each requirement that opening asks to its text."""
    texts = {}
    if opening.grad_years:
        texts["grad_year"] = f"Class of {get_text_list(opening.grad_years, 'or')}"
    if opening.min_rank_tier is None:
        texts["rank"] = f"Plays {opening.game.name}"
    else:
        texts["rank"] = f"{opening.game.get_tier_name(opening.min_rank_tier)} or higher"
    if opening.min_gpa is not None:
        texts["gpa"] = f"GPA {opening.min_gpa:.2f} or higher"
    if opening.role:
        texts["role"] = opening.role
    return texts


def build_player_values(fit: Fit) -> dict[str, str]:
    """Map each kind of requirement to the text of what the player has."""
    opening, player, entry = fit.opening, fit.player, fit.entry
    rank = role = "Not on your profile"
    if entry is not None:
        rank = entry.rank_label or opening.game.get_tier_name(entry.rank_tier)
        role = f"You play {entry.role}" if entry.role else "No role set"
    return {
        "grad_year": str(player.grad_year),
        "rank": rank,
        "gpa": "No GPA added" if player.gpa is None else f"{player.gpa:.2f}",
        "role": role,
    }


def describe_opening(opening: Opening, fit: Fit | None = None) -> dict[str, Any]:
    player_values = build_player_values(fit) if fit else {}
    requirements = [
        {
            "kind": kind,
            "text": text,
            "is_met": kind in fit.met_kinds if fit else None,
            "player_value": player_values.get(kind),
        }
        for kind, text in build_requirement_texts(opening).items()
    ]
    return {
        "id": opening.id,
        "game_id": opening.game_id,
        "game_name": opening.game.name,
        "role": opening.role,
        "grad_years": opening.grad_years,
        "min_rank_tier": opening.min_rank_tier,
        "min_gpa": opening.min_gpa,
        "requirements": requirements,
        "criteria": build_search_criteria(opening),
    }


def describe_openings(school: School, player: PlayerProfile | None) -> list[dict[str, Any]]:
    """Describe the openings of school. A player gets the closest ones first."""
    openings = school.openings.select_related("game").order_by("created_at")
    if player is None:
        return [describe_opening(opening) for opening in openings]
    return [describe_opening(fit.opening, fit) for fit in list_fits(openings, player)]

from uuid import uuid4

import pytest

from tournaments.bracket.structure import (
    build_bracket,
    get_match_number,
    get_round_count,
    get_round_name,
)
from tournaments.bracket.transitions import settle_bracket


def test_every_field_size_gives_byes_to_exactly_the_top_seeds():
    for player_count in range(2, 257):
        player_ids = [uuid4() for _ in range(player_count)]

        matches = settle_bracket(build_bracket(player_ids))

        bye_count = len(matches) + 1 - player_count
        winner_ids = {match.winner_id for match in matches if match.is_finished}
        assert bye_count < player_count
        assert winner_ids == set(player_ids[:bye_count])


def test_round_count_needs_two_players():
    with pytest.raises(ValueError, match="at least 2, got 1"):
        get_round_count(1)


def test_rounds_are_named_from_the_final_backwards():
    names = [get_round_name(round_number, 5) for round_number in range(1, 6)]

    assert names == ["Round of 32", "Round of 16", "Quarterfinal", "Semifinal", "Final"]


def test_matches_are_numbered_through_all_rounds():
    matches = build_bracket([uuid4() for _ in range(16)])

    assert [get_match_number(match.round, match.slot, 4) for match in matches] == [*range(1, 16)]

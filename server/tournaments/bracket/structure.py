"""The shape of a single-elimination bracket. Rounds start at 1 and slots at 0."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from tournaments.choices import UNFINISHED_MATCH_STATES, MatchOutcome, MatchState

MIN_PLAYER_COUNT = 2
LAST_ROUND_NAMES = ["Final", "Semifinal", "Quarterfinal"]


@dataclass(frozen=True)
class BracketMatch:
    """The fields of a Match that the bracket's rules read and write."""

    round: int
    slot: int
    player_a_id: UUID | None = None
    player_b_id: UUID | None = None
    score_a: int | None = None
    score_b: int | None = None
    winner_id: UUID | None = None
    state: str = MatchState.PENDING
    outcome: str | None = None
    is_on_hold: bool = False

    @property
    def position(self) -> tuple[int, int]:
        return self.round, self.slot

    @property
    def player_ids(self) -> list[UUID]:
        return [player_id for player_id in (self.player_a_id, self.player_b_id) if player_id]

    @property
    def loser_ids(self) -> list[UUID]:
        if not self.is_finished:
            return []
        return [player_id for player_id in self.player_ids if player_id != self.winner_id]

    @property
    def is_finished(self) -> bool:
        """True once the match has a result, even a disputed one."""
        return self.state not in UNFINISHED_MATCH_STATES

    @property
    def is_played(self) -> bool:
        return self.outcome == MatchOutcome.PLAYED

    def has_same_players(self, other: "BracketMatch") -> bool:
        return (self.player_a_id, self.player_b_id) == (other.player_a_id, other.player_b_id)

    def has_same_decision(self, other: "BracketMatch") -> bool:
        """True when only the score or the state can differ."""
        is_same_result = (self.outcome, self.winner_id) == (other.outcome, other.winner_id)
        return is_same_result and self.has_same_players(other)


def get_round_count(player_count: int) -> int:
    """Return the round count of the smallest bracket that holds player_count players."""
    if player_count < MIN_PLAYER_COUNT:
        raise ValueError(f"player_count must be at least {MIN_PLAYER_COUNT}, got {player_count}")
    return (player_count - 1).bit_length()


def get_match_count(round_number: int, round_count: int) -> int:
    return 1 << (round_count - round_number)


def get_round_name(round_number: int, round_count: int) -> str:
    remaining_round_count = round_count - round_number
    if remaining_round_count < len(LAST_ROUND_NAMES):
        return LAST_ROUND_NAMES[remaining_round_count]
    return f"Round of {2 * get_match_count(round_number, round_count)}"


def get_match_number(round_number: int, slot: int, round_count: int) -> int:
    """Return the match's number, counting from 1 through all rounds."""
    earlier_match_count = (1 << round_count) - 2 * get_match_count(round_number, round_count)
    return earlier_match_count + slot + 1


def build_seed_order(round_count: int) -> list[int]:
    """Return the seeds from top to bottom, such as [1, 8, 4, 5, 2, 7, 3, 6] for 3 rounds."""
    seeds = [1]
    for _ in range(round_count):
        pair_sum = 2 * len(seeds) + 1
        seeds = [paired_seed for seed in seeds for paired_seed in (seed, pair_sum - seed)]
    return seeds


def build_bracket(player_ids: Sequence[UUID]) -> list[BracketMatch]:
    """Return pending matches, ordered by round and slot. player_ids starts with seed 1."""
    round_count = get_round_count(len(player_ids))
    player_id_by_seed = dict(enumerate(player_ids, start=1))
    lines = [player_id_by_seed.get(seed) for seed in build_seed_order(round_count)]
    first_round = [
        BracketMatch(1, slot, player_a_id, player_b_id)
        for slot, (player_a_id, player_b_id) in enumerate(zip(lines[::2], lines[1::2], strict=True))
    ]
    return first_round + [
        BracketMatch(round_number, slot)
        for round_number in range(2, round_count + 1)
        for slot in range(get_match_count(round_number, round_count))
    ]


def get_final_places(matches: Sequence[BracketMatch]) -> dict[UUID, int]:
    """Return each player's place in a finished bracket. The losers of a round share one place."""
    final = matches[-1]
    places = {
        player_id: get_match_count(match.round, final.round) + 1
        for match in matches
        for player_id in match.loser_ids
    }
    if final.winner_id:
        places[final.winner_id] = 1
    return places

import { randomUUID } from 'node:crypto';

import {
  buildMatchDetail,
  buildTournament,
  pickPublicFields,
} from '../fake-api/handlers/tournaments';
import { emitSocketFrame, fakeApi } from '../support';

const LAST_ROUND_NAMES = ['Final', 'Semifinal', 'Quarterfinal'];
const NO_PLAYERS = {
  state: 'pending',
  player_a: null,
  player_b: null,
  gamer_tag_a: null,
  gamer_tag_b: null,
  seed_a: null,
  seed_b: null,
};

export function addTournament(overrides) {
  const tournament = buildTournament(overrides);
  fakeApi.state.tournaments.push(tournament);
  return tournament;
}

/** By default, voltage (a) against kestrel (b). */
export function addMatch(overrides) {
  const match = buildMatchDetail(overrides);
  fakeApi.state.matches.push(match);
  return match;
}

/** Adds a live tournament whose first round is ready. Match N is `playerNa` against `playerNb`. */
export function addBracket(playerCount) {
  const roundCount = Math.log2(playerCount);
  const tournament = addTournament({ state: 'live', round_count: roundCount });
  const matches = [];

  for (let round = 1; round <= roundCount; round += 1) {
    const matchCount = playerCount / 2 ** round;
    for (let slot = 0; slot < matchCount; slot += 1) {
      const number = matches.length + 1;
      const players = { gamer_tag_a: `player${number}a`, gamer_tag_b: `player${number}b` };
      matches.push(
        addMatch({
          tournament_id: tournament.id,
          round,
          slot,
          number,
          round_name: LAST_ROUND_NAMES[roundCount - round] ?? `Round of ${matchCount * 2}`,
          scheduled_at: null,
          ...(round === 1 ? players : NO_PLAYERS),
        }),
      );
    }
  }
  return { tournament, matches };
}

/** The fields of `match` after side a has won it 2–1. */
export function buildWin(match) {
  return { state: 'done', outcome: 'played', score_a: 2, score_b: 1, winner: match.player_a };
}

export function buildParticipant(overrides) {
  return {
    player_id: randomUUID(),
    gamer_tag: 'voltage',
    seed: null,
    final_place: null,
    ...overrides,
  };
}

/** Sends `match.updated` with `changes`, which the fake API does not store. */
export function emitMatchUpdate(match, changes) {
  return emitSocketFrame({
    type: 'match.updated',
    tournament_id: match.tournament_id,
    match: pickPublicFields({ ...match, ...changes }),
  });
}

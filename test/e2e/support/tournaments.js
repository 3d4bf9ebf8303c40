import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { findGame, generateName } from './helpers';

/** Creates an open Valorant tournament for 8. `fields` override the request. */
export async function createTournament(organizer, fields) {
  const now = new Date();
  return organizer.api.post('/tournaments', {
    name: generateName('Open'),
    game_id: (await findGame(organizer, 'Valorant')).id,
    capacity: 8,
    reg_opens: addMinutes(now, -1),
    reg_closes: addDays(now, 1),
    starts_at: addDays(now, 2),
    ...fields,
  });
}

/** Registers in order, so among players of equal score the first is seed 1. */
export async function registerPlayers(tournament, players) {
  for (const player of players) await player.api.post(`/tournaments/${tournament.id}/registration`);
}

/** Resolves to the tournament with its `matches`, ordered by round and slot. */
export async function createLiveTournament(organizer, players, fields) {
  const tournament = await createTournament(organizer, fields);
  await registerPlayers(tournament, players);
  await organizer.api.post(`/tournaments/${tournament.id}/close`);
  const { matches } = await organizer.api.post(`/tournaments/${tournament.id}/seed`);
  return { ...tournament, matches };
}

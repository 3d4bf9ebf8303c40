import { Refusal } from '../replies';
import { buildPlayer } from './players';
import { buildPlayerUser } from './session';

export const TAG_TAKEN_MESSAGE = 'That gamer tag is taken. Try another.';

function requireFreeGamerTag(state, gamerTag) {
  if (!state.players.some((player) => player.gamer_tag === gamerTag)) return;
  throw new Refusal({
    code: 'gamer_tag_taken',
    message: TAG_TAKEN_MESSAGE,
    fields: { gamer_tag: TAG_TAKEN_MESSAGE },
  });
}

export const handlers = {
  'POST /players/age-check': () => undefined,
  'POST /players/check': ({ state, body }) => requireFreeGamerTag(state, body.gamer_tag),
  'POST /players': ({ state, user, body: { display_name, gamer_tag, visibility } }) => {
    requireFreeGamerTag(state, gamer_tag);
    const player = { display_name, gamer_tag, visibility, varsity_score: 1000 };
    state.players.push(buildPlayer({ id: user.id, ...player }));
    state.user = buildPlayerUser({ id: user.id, player });
    return state.user;
  },
};

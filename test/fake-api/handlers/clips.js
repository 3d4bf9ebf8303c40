import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate } from '../replies';
import { VALORANT } from './games';

/** A ready upload. */
export function buildClip(overrides) {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    player_id: randomUUID(),
    game_id: VALORANT.id,
    game_name: VALORANT.name,
    title: 'Opening duels',
    source: 'upload',
    url: 'https://api.firstpick.test/media/clips/duels.mp4?signature=first',
    thumbnail_url: 'https://api.firstpick.test/media/clips/duels.jpg?signature=first',
    site_name: null,
    duration_s: 75,
    status: 'ready',
    failure_reason: '',
    created_at: '2026-12-01T18:00:00Z',
    ...overrides,
  };
}

export function buildLinkClip(overrides) {
  return buildClip({
    source: 'link',
    url: 'https://youtu.be/aB3_dE6-gH9',
    thumbnail_url: null,
    site_name: 'YouTube',
    duration_s: null,
    ...overrides,
  });
}

function createClip({ state, user, body: { file, url, ...details } }) {
  const game = findOrRefuse(state.games, details.game_id);
  const fields = { ...details, player_id: user.id, game_name: game.name };
  const clip = file
    ? buildClip({ ...fields, status: 'processing', url: null, thumbnail_url: null })
    : buildLinkClip({ ...fields, url });
  state.clips = [clip, ...state.clips.filter(({ client_id }) => client_id !== clip.client_id)];
  return clip;
}

export function createState() {
  return { clips: [] };
}

export const handlers = {
  'GET /players/{id}/clips': ({ state, params, query }) =>
    paginate(
      state.clips.filter((clip) => clip.player_id === params.id),
      query,
    ),
  'POST /clips/check': () => undefined,
  'POST /clips': createClip,
  'GET /clips/{id}': ({ state, params }) => findOrRefuse(state.clips, params.id),
  'PATCH /clips/{id}': ({ state, params, body }) =>
    Object.assign(findOrRefuse(state.clips, params.id), body),
  'DELETE /clips/{id}': ({ state, params }) => {
    state.clips = state.clips.filter((clip) => clip.id !== params.id);
  },
};

import { buildPlayer } from '../fake-api/handlers/players';
import { buildSavedPlayer } from '../fake-api/handlers/recruiting';
import { buildRecruiterUser, fakeApi, renderApp } from '../support';

export function addPlayer(fields) {
  const player = buildPlayer(fields);
  fakeApi.state.players.push(player);
  return player;
}

export function addSavedPlayer(playerFields, savedFields) {
  const player = addPlayer(playerFields);
  fakeApi.state.savedPlayers.push(buildSavedPlayer(player, savedFields));
  return player;
}

export function openAsRecruiter(route, params) {
  return renderApp({ user: buildRecruiterUser(), route, params });
}

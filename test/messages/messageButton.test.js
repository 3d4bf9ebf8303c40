import { screen } from '@testing-library/react-native';

import { buildPlayer } from '../fake-api/handlers/players';
import {
  buildPlayerUser,
  buildRecruiterUser,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
} from '../support';

async function openProfile(user) {
  const player = buildPlayer({ display_name: 'Jonah T.' });
  fakeApi.state.players.push(player);
  await renderApp({ user, route: 'PlayerProfile', params: { playerId: player.id } });
  await screen.findByRole('heading', { name: 'Jonah T.' });
  return player;
}

it('opens the conversation for a verified recruiter', async () => {
  const player = await openProfile(buildRecruiterUser());

  await press('Message');

  const [conversation] = fakeApi.state.conversations;
  expect(conversation.member.id).toBe(player.id);
  expect(getCurrentRoute().params).toEqual({ conversationId: conversation.id });
});

it('shows the refusal when the conversation cannot start', async () => {
  const message = 'You can start 100 new conversations a day.';
  fakeApi.refuse('POST /conversations', { status: 429, code: 'rate_limited', message });
  await openProfile(buildRecruiterUser());

  await press('Message');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it.each([
  ['pending', 'Awaiting verification'],
  ['rejected', 'Verification needed'],
])('disables Message for a %s recruiter', async (status, note) => {
  await openProfile(buildRecruiterUser({ recruiter: { status } }));

  expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
  expect(screen.getByText(note)).toBeOnTheScreen();
});

it('has no Message button for another player', async () => {
  await openProfile(buildPlayerUser());

  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

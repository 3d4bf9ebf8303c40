import { screen } from '@testing-library/react-native';

import { VALORANT } from '../fake-api/handlers/games';
import { TAG_TAKEN_MESSAGE } from '../fake-api/handlers/onboarding';
import { buildPlayer } from '../fake-api/handlers/players';
import {
  buildNewUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  selectOption,
  setOffline,
} from '../support';

const GRAD_YEAR = new Date().getFullYear() + 1;

async function completeBirthStep() {
  const app = await renderApp({ user: buildNewUser() });
  await press(/I'm a player/);
  await selectOption('Birth month', 'March');
  await fillField('Birth year', '2010');
  await press('Continue');
  return app;
}

async function completeProfileStep() {
  await completeBirthStep();
  await fillField('Display name', 'Theo P.');
  await fillField('Gamer tag', 'theory');
  await selectOption('Graduation year', String(GRAD_YEAR));
  await selectOption('High school state', 'Ohio');
  await fillField('GPA', '3,6');
  await press('Continue');
}

async function pickValorant() {
  await press('Valorant', 'checkbox');
  await press('Continue');
  await selectOption('Valorant rank', 'Diamond');
  await fillField('Exact Valorant rank', 'Diamond 2');
}

async function fillPrivacyStep() {
  await press('Public', 'radio');
  await press(/I accept the terms/, 'checkbox');
}

async function fillAllSteps() {
  await completeProfileStep();
  await pickValorant();
  await press('Continue');
  await fillPrivacyStep();
}

const takeGamerTag = () => fakeApi.state.players.push(buildPlayer({ gamer_tag: 'theory' }));
const getSentBody = () => fakeApi.getRequests('POST /players')[0].body;

it('sends the answers of every step and opens Home', async () => {
  await fillAllSteps();

  await press('Create my profile');

  expect(await screen.findByRole('tab', { name: /Home/ })).toBeOnTheScreen();
  expect(getSentBody()).toEqual({
    birth_month: 3,
    birth_year: 2010,
    display_name: 'Theo P.',
    gamer_tag: 'theory',
    grad_year: GRAD_YEAR,
    state: 'OH',
    gpa: 3.6,
    game_entries: [
      { game_id: VALORANT.id, rank_tier: 6, rank_label: 'Diamond 2', role: '', stats: {} },
    ],
    visibility: 'public',
    accepts_terms: true,
  });
});

it('signs out an under-age user at the first step and says why', async () => {
  const message = "Sorry, you can't join FirstPick yet.";
  fakeApi.refuse('POST /players/age-check', { status: 403, code: 'under_age', message });

  const { services } = await completeBirthStep();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Welcome');
  expect(await services.tokenStorage.getToken()).toBeNull();
});

it('shows a taken gamer tag at its step and keeps the input', async () => {
  takeGamerTag();

  await completeProfileStep();

  expect(screen.getByText(TAG_TAKEN_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Gamer tag')).toHaveDisplayValue('theory');
});

it('returns to the gamer tag when it was taken during the later steps', async () => {
  await fillAllSteps();
  takeGamerTag();

  await press('Create my profile');

  expect(screen.getByText(TAG_TAKEN_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Theo P.');
});

it('returns to the ranks when the server refuses one', async () => {
  const message = 'Remove the phone number.';
  fakeApi.refuse('POST /players', { message, fields: { 'game_entries.0.rank_label': message } });
  await fillAllSteps();

  await press('Create my profile');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Exact Valorant rank')).toHaveDisplayValue('Diamond 2');
});

it('keeps the answers of later steps after going back', async () => {
  await completeProfileStep();
  await pickValorant();

  await press('Back');
  await press('Continue');

  expect(screen.getByLabelText('Exact Valorant rank')).toHaveDisplayValue('Diamond 2');
});

it('asks before Back discards the answers', async () => {
  await completeBirthStep();
  await press('Back');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('needs a rank for a picked game', async () => {
  await completeProfileStep();
  await press('Valorant', 'checkbox');
  await press('Continue');

  await press('Continue');

  expect(screen.getByText('Choose your rank.')).toBeOnTheScreen();
});

it("keeps one game's answers when an earlier pick is undone", async () => {
  await completeProfileStep();
  await press('Rocket League', 'checkbox');
  await pickValorant();
  await press('Continue');
  await press('Back');
  await press('Rocket League', 'checkbox');
  await press('Continue');
  await press('Continue');
  await fillPrivacyStep();

  await press('Create my profile');

  expect(getSentBody().game_entries).toMatchObject([{ game_id: VALORANT.id, rank_tier: 6 }]);
});

it('needs a choice of visibility and the terms', async () => {
  await completeProfileStep();
  await press('Skip for now');

  await press('Create my profile');

  expect(screen.getByText('Choose who can see your profile.')).toBeOnTheScreen();
  expect(screen.getByText('Accept the terms and community rules to continue.')).toBeOnTheScreen();
});

it.each([
  ['a server error', () => fakeApi.refuse('POST /players'), 'Something went wrong.'],
  ['no connection', () => setOffline(true), /You're offline. Check your connection/],
  ['a timeout', () => fakeApi.timeOut('POST /players'), /That took too long/],
])('shows a message and keeps the answers after %s', async (_, causeFailure, message) => {
  await fillAllSteps();
  await causeFailure();

  await press('Create my profile');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Public' })).toBeChecked();
});

import { screen } from '@testing-library/react-native';

import { buildPlayer } from '../fake-api/handlers/players';
import {
  buildOpening,
  buildRequirement,
  buildSchool,
  buildSchoolRecruiter,
} from '../fake-api/handlers/schools';
import {
  buildPlayerUser,
  buildRecruiterUser,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
  setOffline,
} from '../support';

async function openProfile(fields, user = buildPlayerUser()) {
  const school = buildSchool(fields);
  fakeApi.state.schools = [school];
  await renderApp({ user, route: 'SchoolProfile', params: { schoolId: school.id } });
  await screen.findByText(school.name);
  return school;
}

function getMessagedIds() {
  return fakeApi.getRequests('POST /conversations').map((request) => request.body.member_id);
}

it('says once that a school has listed nothing', async () => {
  await openProfile({ games: [], game_names: [], looking_for: '' });

  expect(screen.getByText('No program details yet')).toBeOnTheScreen();
  expect(screen.queryByText('Competes in')).toBeNull();
});

it('marks each requirement as met or not', async () => {
  const requirements = [
    buildRequirement({ is_met: true, player_value: 'Immortal 2' }),
    buildRequirement({ kind: 'role', text: 'Controller', is_met: false, player_value: 'Duelist' }),
  ];
  await openProfile({ openings: [buildOpening({ requirements })] });

  expect(screen.getByText('You meet 1 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Met')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not met')).toBeOnTheScreen();
});

it('leads from an unmet role to the game entry', async () => {
  const opening = buildOpening({
    requirements: [buildRequirement({ kind: 'role', is_met: false })],
  });
  await openProfile({ openings: [opening] });

  await press('Update my rank and role in Valorant');

  expect(getCurrentRoute()).toMatchObject({
    name: 'EditGameEntry',
    params: { gameId: opening.game_id },
  });
});

it('messages the only recruiter directly', async () => {
  const school = await openProfile();

  await press('Message');

  expect(getMessagedIds()).toEqual([school.recruiters[0].id]);
  expect(getCurrentRoute().name).toBe('Conversation');
});

it('asks which of several recruiters to message', async () => {
  const assistant = buildSchoolRecruiter({ display_name: 'Coach Park' });
  await openProfile({ recruiters: [buildSchoolRecruiter(), assistant] });

  await press('Message');
  await press(/Coach Park/);

  expect(getMessagedIds()).toEqual([assistant.id]);
});

it('explains that a school without recruiters cannot be messaged', async () => {
  await openProfile({ recruiters: [] });

  expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
  expect(screen.getByText(/No verified recruiter to message yet/)).toBeOnTheScreen();
});

it('follows a school', async () => {
  const school = await openProfile();

  await press('Follow');

  expect(await screen.findByRole('button', { name: 'Unfollow' })).toBeOnTheScreen();
  expect(school.is_followed).toBe(true);
});

it('keeps the school unfollowed when offline, and says why', async () => {
  await openProfile();
  await setOffline(true);

  await press('Follow');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
});

it('commits after a confirmation', async () => {
  await openProfile();

  await press(/I've committed here/);
  await press('Mark as committed');

  expect(await screen.findByText('Committed to Lakemont State')).toBeOnTheScreen();
});

it('withdraws a commitment from the profile editor', async () => {
  const user = buildPlayerUser();
  const { id, name } = buildSchool();
  fakeApi.state.players = [buildPlayer({ id: user.id, committed_school: { id, name } })];
  await renderApp({ user, route: 'EditProfile' });

  await press(/Committed to Lakemont State/);
  await press('Remove');

  expect(fakeApi.getRequests('DELETE /me/commitment')).toHaveLength(1);
});

it("offers no editing on another recruiter's school", async () => {
  await openProfile({ openings: [buildOpening()] }, buildRecruiterUser());

  expect(screen.queryByRole('button', { name: /Edit|Find players|Message/ })).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildProfileView, buildSchool, buildScoutingActivity } from '../fake-api/handlers/schools';
import { buildPlayerUser, fakeApi, getCurrentRoute, press, renderApp } from '../support';

function arrangeActivity() {
  const fit = { game_name: 'Valorant', met_count: 2, requirement_count: 2 };
  const schools = [buildSchool({ fit }), buildSchool({ name: 'B' }), buildSchool({ name: 'C' })];
  fakeApi.state.profileViews = schools.map(buildProfileView);
  fakeApi.state.scoutingActivity = [buildScoutingActivity(buildSchool({ name: 'Harlow Tech' }))];
}

it('keeps one row of Home for a scouting school', async () => {
  arrangeActivity();
  await renderApp({ user: buildPlayerUser() });

  expect(await screen.findByText('Scouting Winter Open')).toBeOnTheScreen();
  expect(screen.getAllByText(/Viewed your profile/)).toHaveLength(2);
});

it('marks a school that fits the player', async () => {
  arrangeActivity();
  await renderApp({ user: buildPlayerUser() });

  expect(await screen.findByRole('button', { name: /Lakemont State/ })).toHaveTextContent(
    /Fits you/,
  );
});

it('lists views and scouting apart under See all', async () => {
  arrangeActivity();
  await renderApp({ user: buildPlayerUser() });
  await press('See all school activity');
  expect(await screen.findAllByText(/Viewed your profile/)).toHaveLength(3);

  await press('Scouting', 'tab');

  expect(screen.getByText('Harlow Tech')).toBeOnTheScreen();
});

it('leads to Schools when there is no activity', async () => {
  await renderApp({ user: buildPlayerUser() });

  await press('Browse schools');

  expect(getCurrentRoute().name).toBe('Schools');
});

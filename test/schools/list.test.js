import { screen } from '@testing-library/react-native';

import { VALORANT } from '../fake-api/handlers/games';
import { buildSchool } from '../fake-api/handlers/schools';
import {
  buildPlayerUser,
  buildRecruiterUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
} from '../support';

async function openSchools(schools, user = buildPlayerUser()) {
  fakeApi.state.schools = schools;
  await renderApp({ user, route: 'Schools' });
}

function getLastQuery() {
  return fakeApi.getRequests('GET /schools').at(-1).query;
}

it('shows the fit, scholarships and openings of a school', async () => {
  const fit = { game_name: 'Valorant', met_count: 3, requirement_count: 4 };
  await openSchools([buildSchool({ fit, opening_count: 2 })]);

  expect(await screen.findByRole('button', { name: /Lakemont State/ })).toHaveTextContent(
    /Lakemont, Michigan.*You meet 3 of 4.*Scholarships.*2 openings/,
  );
});

it('sends the game and scholarship filters together', async () => {
  await openSchools([]);

  await press('Scholarships', 'checkbox');
  await press('Game: All games');
  await press('Valorant', 'radio');

  expect(getLastQuery()).toEqual({ game_id: VALORANT.id, offers_scholarship: true, sort: 'fit' });
});

it('lets a player switch from fit to name order', async () => {
  await openSchools([]);

  await press('Sorted by fit. Sort by name');

  expect(getLastQuery()).toEqual({ sort: 'name' });
});

it('offers a recruiter neither fit nor Following', async () => {
  await openSchools([buildSchool()], buildRecruiterUser());

  expect(getLastQuery()).toEqual({ sort: 'name' });
  expect(screen.queryByText('Following')).not.toBeOnTheScreen();
});

it('clears a name search that matches nothing', async () => {
  await openSchools([buildSchool()]);
  await fillField('School name or city', 'zzz');

  await press('Clear filters');

  expect(await screen.findByText('Lakemont State')).toBeOnTheScreen();
});

it('opens the profile of a school', async () => {
  const school = buildSchool();
  await openSchools([school]);

  await press(/Lakemont State/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'SchoolProfile',
    params: { schoolId: school.id },
  });
});

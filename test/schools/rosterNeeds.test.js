import { screen } from '@testing-library/react-native';

import { buildOpening, buildSchool } from '../fake-api/handlers/schools';
import { buildRecruiterUser, fakeApi, getCurrentRoute, press, renderApp } from '../support';

async function openHome(schoolFields) {
  const user = buildRecruiterUser();
  const { id } = user.recruiter.school;
  fakeApi.state.schools = [buildSchool({ id, can_edit: true, ...schoolFields })];
  await renderApp({ user });
}

it('leads from Home to the editor of a school without games', async () => {
  await openHome({ games: [], game_names: [] });

  await press(/Set up your school's page/);

  expect(getCurrentRoute().name).toBe('EditSchool');
});

it('lists the first opening on Home as soon as it is saved', async () => {
  await openHome();

  await press(/List an opening/);
  await press('Save');

  expect(await screen.findByText('Valorant opening')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Home');
});

it("runs an opening's search from Home", async () => {
  const opening = buildOpening({ role: 'Duelist' });
  await openHome({ openings: [opening] });

  await press(/Valorant Duelist opening/);

  expect(fakeApi.getRequests('GET /players').at(-1).query).toEqual(opening.criteria);
});

it('is absent for a recruiter who cannot edit the school', async () => {
  await openHome({ can_edit: false });

  await screen.findByText('New for your searches');

  expect(fakeApi.getRequests('GET /schools/{id}')).toHaveLength(1);
  expect(screen.queryByText('Your roster needs')).toBeNull();
});

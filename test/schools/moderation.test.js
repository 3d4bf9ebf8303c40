import { screen } from '@testing-library/react-native';

import { buildSchool } from '../fake-api/handlers/schools';
import { buildOrganizerUser, fakeApi, fillField, press, renderApp } from '../support';

async function openSchool(fields) {
  const school = buildSchool({ can_edit: true, ...fields });
  fakeApi.state.schools = [school];
  const params = { schoolId: school.id };
  await renderApp({ user: buildOrganizerUser(), route: 'SchoolProfile', params });
}

it("lets an Organizer change a school's name", async () => {
  await openSchool();
  await press('Edit school');

  await fillField('Name', 'Lakemont University');
  await press('Save');

  expect(await screen.findByText('School updated')).toBeOnTheScreen();
  const [request] = fakeApi.getRequests('PATCH /schools/{id}');
  expect(request.body).toEqual({ name: 'Lakemont University' });
});

it('unlists a school with a reason', async () => {
  await openSchool();

  await press('Unlist school');
  await fillField('Reason', 'The logo is offensive.');
  await press('Unlist');

  expect(await screen.findByText('Unlisted')).toBeOnTheScreen();
  const [request] = fakeApi.getRequests('POST /schools/{id}/unlist');
  expect(request.body).toEqual({ reason: 'The logo is offensive.' });
});

it('relists an unlisted school', async () => {
  await openSchool({ verified: false, is_unlisted: true });

  await press('Relist school');

  expect(await screen.findByRole('button', { name: 'Unlist school' })).toBeOnTheScreen();
});

it('filters the list to unlisted schools', async () => {
  await renderApp({ user: buildOrganizerUser(), route: 'Schools' });

  await press('Unlisted', 'checkbox');

  expect(fakeApi.getRequests('GET /schools').at(-1).query.unlisted).toBeTruthy();
});

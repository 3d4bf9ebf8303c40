import { screen } from '@testing-library/react-native';

import { getWebsiteDomain, isEmailAtDomain } from '../../utils/schools';
import {
  buildApplication,
  buildDirectorySchool,
  buildRequestedSchool,
} from '../fake-api/handlers/recruiters';
import { buildOrganizerUser, fakeApi, fillField, press, renderApp } from '../support';

const APPROVE_ROUTE = 'POST /recruiters/{recruiter_id}/approve';
const REJECT_ROUTE = 'POST /recruiters/{recruiter_id}/reject';

async function openQueue(overrides) {
  const application = buildApplication(overrides);
  fakeApi.state.applications = [application];
  fakeApi.state.requestedSchools = [buildRequestedSchool({ name: 'Westhaven' })];
  await renderApp({ user: buildOrganizerUser(), route: 'Approvals' });
  return application;
}

it.each([
  [{}, 'Email matches harlow.example'],
  [{ email: 'jun@mail.example' }, "Email isn't at harlow.example"],
  [{ email: null }, 'No email on this account'],
  [{ school: buildDirectorySchool({ ipeds_id: null }) }, 'Requested school, not in the directory'],
])('shows the evidence of application %#', async (overrides, expectedText) => {
  await openQueue(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['coach@osu.example', 'https://WWW.osu.example/about', true],
  ['coach@athletics.osu.example', 'osu.example', true],
  ['coach@osu.example', 'lima.osu.example/', true],
  ['coach@not-osu.example', 'osu.example', false],
  ['coach@osu.example.test', 'osu.example', false],
])('compares %s with the website %s', (email, website, expected) => {
  expect(isEmailAtDomain(email, getWebsiteDomain(website))).toBe(expected);
});

it('approves the recruiter for the name and school that were shown', async () => {
  const { school } = await openQueue();
  await press('Approve Jun Nakamura');

  await press('Yes, approve');

  expect(await screen.findByText('No recruiters waiting')).toBeOnTheScreen();
  expect(fakeApi.getRequests(APPROVE_ROUTE)[0].body).toEqual({
    school_id: school.id,
    display_name: 'Jun Nakamura',
  });
});

it('approves nobody when the confirmation is cancelled', async () => {
  await openQueue();
  await press('Approve Jun Nakamura');

  await press('Cancel');

  expect(fakeApi.getRequests(APPROVE_ROUTE)).toEqual([]);
});

it('rejects with a preset reason', async () => {
  await openQueue();
  await press('Reject Jun Nakamura');
  await press('Not on the staff page');

  await press('Send rejection');

  expect(fakeApi.getRequests(REJECT_ROUTE)[0].body.reason).toMatch(/staff page/);
});

it('keeps the reason when the rejection fails', async () => {
  fakeApi.timeOut(REJECT_ROUTE);
  await openQueue();
  await press('Reject Jun Nakamura');
  await fillField('Reason', 'Wrong school');

  await press('Send rejection');

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong school');
});

it('explains and removes an application that another Organizer decided', async () => {
  await openQueue();
  await press('Reject Jun Nakamura');
  await fillField('Reason', 'Wrong school');
  fakeApi.state.applications = [];
  fakeApi.refuse(REJECT_ROUTE, { status: 409, code: 'already_reviewed', message: 'Too late.' });

  await press('Send rejection');

  expect(await screen.findByText('No recruiters waiting')).toBeOnTheScreen();
  expect(screen.getByText('Too late.')).toBeOnTheScreen();
});

it('approves a requested school', async () => {
  await openQueue();
  await press('Schools', 'tab');
  await press('Approve Westhaven');

  await press('Yes, approve');

  expect(await screen.findByText('No schools waiting')).toBeOnTheScreen();
});

it('rejects a requested school', async () => {
  await openQueue();
  await press('Schools', 'tab');
  await press('Reject Westhaven');
  await fillField('Reason', 'Not a college');

  await press('Send rejection');

  expect(fakeApi.getRequests('POST /schools/{school_id}/reject')).toMatchObject([
    { body: { reason: 'Not a college' } },
  ]);
});

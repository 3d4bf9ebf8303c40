import { screen } from '@testing-library/react-native';

import { buildAccount, buildAuditLogEntry } from '../fake-api/handlers/moderation';
import {
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
} from '../support';

async function openAccount(user) {
  fakeApi.state.users.push(buildAccount(user));
  await renderApp({ user: buildOrganizerUser(), route: 'UserDetail', params: { userId: user.id } });
}

it('finds a user by gamer tag and opens the account', async () => {
  const player = buildPlayerUser();
  fakeApi.state.users.push(buildAccount(player), buildAccount(buildRecruiterUser()));
  await renderApp({ user: buildOrganizerUser(), route: 'Users' });

  await fillField('Name, tag, school or email', 'mayflick');
  await press(/Maya O\./);

  expect(getCurrentRoute().params).toEqual({ userId: player.id });
});

it('suspends an account and shows the reason', async () => {
  await openAccount(buildPlayerUser());

  await press('Suspend account');
  await press('Cheating');
  await press('Suspend');

  expect(await screen.findByText('Reason for suspension')).toBeOnTheScreen();
  expect(fakeApi.state.users[0].suspension_reason).toBe('Cheating in a tournament.');
});

it('reinstates a suspended account', async () => {
  await openAccount(buildPlayerUser({ status: 'suspended', suspension_reason: 'Cheating' }));

  await press('Reinstate account');
  await press('Reinstate');

  expect(await screen.findByRole('button', { name: 'Suspend account' })).toBeOnTheScreen();
});

it('keeps the reason when a revocation is refused', async () => {
  const message = "This recruiter isn't verified.";
  fakeApi.refuse('POST /recruiters/{recruiter_id}/revoke', { status: 409, message });
  await openAccount(buildRecruiterUser());

  await press('Revoke verification');
  await fillField('Reason', 'Left in May');
  await press('Revoke');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Left in May')).toBeOnTheScreen();
});

it("opens a recruiter's school page", async () => {
  const user = buildRecruiterUser();
  await openAccount(user);

  await press('School page');

  expect(getCurrentRoute().params).toEqual({ schoolId: user.recruiter.school.id });
});

it("opens the audit log filtered to the account's entries", async () => {
  const player = buildPlayerUser();
  fakeApi.state.auditLog.push(buildAuditLogEntry());
  await openAccount(player);

  await press('Past organizer actions');

  expect(await screen.findByText('Suspended an account')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /audit-log')[0].query).toEqual({ subject_user_id: player.id });
});

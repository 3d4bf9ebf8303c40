import { screen } from '@testing-library/react-native';

import {
  buildNewUser,
  buildRecruiterUser,
  emitSocketFrame,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  selectOption,
} from '../support';

const PENDING_TITLE = "We're verifying your account";

async function searchSchools(searchText) {
  await renderApp({ user: buildNewUser() });
  await press(/I'm a recruiter/);
  await fillField('Search schools', searchText);
}

async function fillDetails() {
  await fillField('Full name', 'Riley Bell');
  await fillField('Job title', 'Head coach');
  await press(/I accept the terms/, 'checkbox');
}

async function fillApplication() {
  await searchSchools('harlow');
  await press(/Harlow Tech/);
  await fillDetails();
}

const getSentBody = () => fakeApi.getRequests('POST /recruiters')[0].body;

describe('recruiter onboarding', () => {
  it('applies at a picked school and opens Home as pending', async () => {
    await fillApplication();

    await press('Submit for verification');

    expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
    expect(getSentBody()).toEqual({
      school_id: fakeApi.state.directorySchools[0].id,
      display_name: 'Riley Bell',
      title: 'Head coach',
      accepts_terms: true,
    });
  });

  it('requests an unlisted school under the name that was searched', async () => {
    await searchSchools('Westhaven College');
    await press('Request this school');
    await selectOption('State', 'Oregon');
    await press('Use this school');
    await fillDetails();

    await press('Submit for verification');

    expect(getSentBody().school_request).toEqual({ name: 'Westhaven College', state: 'OR' });
  });

  it('offers Retry when the search fails', async () => {
    const restore = fakeApi.refuse('GET /school-directory', { status: 429, message: 'Slow down.' });
    await searchSchools('harlow');
    await screen.findByText('Slow down.');
    restore();

    await press('Retry');

    expect(await screen.findByText('Harlow Tech')).toBeOnTheScreen();
  });

  it('needs the terms to be accepted', async () => {
    await fillApplication();
    await press(/I accept the terms/, 'checkbox');

    await press('Submit for verification');

    expect(screen.getByText('Accept the terms and community rules to continue.')).toBeOnTheScreen();
  });

  it('keeps the details when Back leaves the school picker', async () => {
    await fillApplication();
    await press('Change school');

    await press('Back');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Riley Bell');
  });

  it('shows a refusal beside its field and keeps the input', async () => {
    const message = 'Remove the phone number.';
    fakeApi.refuse('POST /recruiters', { message, fields: { title: message } });
    await fillApplication();

    await press('Submit for verification');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Head coach');
  });

  it('opens Home when an earlier attempt succeeded without a reply', async () => {
    await fillApplication();
    fakeApi.state.user = buildRecruiterUser({ recruiter: { status: 'pending' } });
    fakeApi.refuse('POST /recruiters', { status: 403, code: 'already_onboarded', message: 'No.' });

    await press('Submit for verification');

    expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('lets a new user sign out instead', async () => {
    await renderApp({ user: buildNewUser() });

    await press('Use another account');

    expect(getCurrentRoute().name).toBe('Welcome');
  });
});

describe('after applying', () => {
  const buildRejectedUser = () =>
    buildRecruiterUser({ recruiter: { status: 'rejected', rejection_reason: 'Not on staff.' } });

  it('shows a rejected recruiter the reason', async () => {
    await renderApp({ user: buildRejectedUser() });

    expect(screen.getByText('Not on staff.')).toBeOnTheScreen();
  });

  it('makes a rejected recruiter pending after applying again', async () => {
    await renderApp({ user: buildRejectedUser() });
    await press('Apply again');
    await fillField('Job title', 'Assistant coach');

    await press('Submit for verification');

    expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it.each(['account.updated', 'ready'])('shows a decision after the frame %s', async (type) => {
    const user = buildRecruiterUser({ recruiter: { status: 'pending' } });
    await renderApp({ user });
    Object.assign(user.recruiter, { status: 'rejected', rejection_reason: 'Not on staff.' });

    await emitSocketFrame({ type });

    expect(await screen.findByText('Not on staff.')).toBeOnTheScreen();
  });

  it('shows no notice to a verified recruiter', async () => {
    await renderApp({ user: buildRecruiterUser() });

    expect(screen.queryByText(/verify/)).toBeNull();
  });

  it('warns a verified recruiter who types another name', async () => {
    await renderApp({ user: buildRecruiterUser(), route: 'EditRecruiter' });

    await fillField('Full name', 'Another Name');

    expect(screen.getByText('A new name needs a new verification')).toBeOnTheScreen();
  });

  it('warns a verified recruiter who picks another school', async () => {
    await renderApp({ user: buildRecruiterUser(), route: 'EditRecruiter' });
    await press('Change school');
    await fillField('Search schools', 'harlow');

    await press(/Harlow Tech/);

    expect(screen.getByText('A new school needs a new verification')).toBeOnTheScreen();
  });
});

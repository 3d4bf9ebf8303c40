import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import {
  buildOrganizerUser,
  buildPlayerUser,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
} from '../support';

const openSettings = (user = buildPlayerUser()) => renderApp({ user, route: 'Settings' });

async function submitDeletion() {
  await press(/I understand/, 'checkbox');
  await press('Delete my account');
}

describe('Settings', () => {
  it('saves a change of visibility', async () => {
    await openSettings();

    await press('Recruiters only', 'radio');

    expect(await screen.findByRole('radio', { name: 'Recruiters only' })).toBeChecked();
    expect(fakeApi.state.user.player.visibility).toBe('recruiters');
  });

  it('keeps showing the stored visibility when the save fails', async () => {
    fakeApi.refuse('PATCH /players/{player_id}', { message: 'Try later.' });
    await openSettings();

    await press('Recruiters only', 'radio');

    expect(await screen.findByText('Try later.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Public' })).toBeChecked();
  });

  it('offers an organizer neither visibility nor blocked users', async () => {
    await openSettings(buildOrganizerUser());

    expect(await screen.findByText('Export my data')).toBeOnTheScreen();
    expect(screen.queryByText(/Blocked users|Recruiters only/)).toBeNull();
  });

  it('shares the data export as a JSON file', async () => {
    const { services } = await openSettings();

    await press(/Export my data/);

    const [[file]] = services.sharing.shareFile.mock.calls;
    expect(JSON.parse(file.content).account.email).toBe('maya@example.com');
  });

  it('opens the privacy policy in the in-app browser', async () => {
    await openSettings();

    await press('Privacy policy');

    expect(openBrowserAsync.mock.lastCall[0]).toBe('https://api.firstpick.test/legal/privacy');
  });

  it('copies the support address on a phone without a mail app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for mailto'));
    await openSettings();

    await press(/Contact support/);

    expect(setStringAsync).toHaveBeenCalledWith('support@firstpick.test');
  });

  it('signs out after a confirmation', async () => {
    await openSettings();

    await press('Sign out');
    await press('Yes, sign out');

    expect(getCurrentRoute().name).toBe('Welcome');
  });
});

describe('Delete account', () => {
  it('deletes nothing until the box is checked', async () => {
    await renderApp({ user: buildPlayerUser(), route: 'DeleteAccount' });

    await press('Delete my account');

    expect(await screen.findByText('Check this box to continue.')).toBeOnTheScreen();
    expect(fakeApi.getRequests('DELETE /me')).toEqual([]);
  });

  it('removes the session from the phone and confirms', async () => {
    const { services } = await renderApp({ user: buildPlayerUser(), route: 'DeleteAccount' });

    await submitDeletion();

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('stays signed in and says why when the server fails', async () => {
    fakeApi.refuse('DELETE /me', { status: 500, message: 'Something went wrong.' });
    await renderApp({ user: buildPlayerUser(), route: 'DeleteAccount' });

    await submitDeletion();

    expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('DeleteAccount');
  });
});

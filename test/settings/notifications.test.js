import { fireEvent, screen } from '@testing-library/react-native';

import { buildNotification } from '../fake-api/handlers/notifications';
import {
  buildPlayerUser,
  buildRecruiterUser,
  emitSocketFrame,
  fakeApi,
  getCurrentRoute,
  press,
  renderApp,
  runAction,
  setOffline,
} from '../support';

async function turnOff(name) {
  const toggle = await screen.findByRole('switch', { name });
  await runAction(() => fireEvent(toggle, 'valueChange', false));
}

describe('the bell', () => {
  it('shows a notification that arrives, without permission for notices', async () => {
    await renderApp({ user: buildPlayerUser() });
    const notification = buildNotification();
    fakeApi.state.notifications.push(notification);

    await emitSocketFrame({ type: 'notification.new', notification });

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
  });

  it('clears when another device reads the notifications', async () => {
    fakeApi.state.notifications.push(buildNotification());
    await renderApp({ user: buildPlayerUser() });
    fakeApi.state.notifications[0].read_at = new Date().toISOString();

    await emitSocketFrame({ type: 'notification.read' });

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('the notification list', () => {
  it('marks what it shows as read, and keeps it labelled New', async () => {
    fakeApi.state.notifications.push(buildNotification());

    await renderApp({ user: buildPlayerUser(), route: 'Notifications' });

    expect(await screen.findByText('New')).toBeOnTheScreen();
    expect(fakeApi.state.notifications[0].read_at).not.toBeNull();
  });

  it('opens the screen that a notification is about', async () => {
    fakeApi.state.notifications.push(buildNotification({ path: '/score' }));
    await renderApp({ user: buildPlayerUser(), route: 'Notifications' });

    await press(/Your match is ready/);

    expect(getCurrentRoute().name).toBe('ScoreHistory');
  });

  it('leads to the toggles when empty', async () => {
    await renderApp({ user: buildPlayerUser(), route: 'Notifications' });

    await press('Choose what you get');

    expect(getCurrentRoute().name).toBe('NotificationSettings');
  });
});

describe('notification toggles', () => {
  it('saves only the toggle that changed', async () => {
    await renderApp({ user: buildRecruiterUser(), route: 'NotificationSettings' });

    await turnOff('Recruiting');

    const [request] = fakeApi.getRequests('PATCH /me/notification-settings');
    expect(request.body).toEqual({ saved_search: false });
  });

  it('moves a toggle back when it cannot be saved', async () => {
    await renderApp({ user: buildPlayerUser(), route: 'NotificationSettings' });
    await setOffline(true);

    await turnOff('Matches');

    expect(screen.getByRole('switch', { name: 'Matches' })).toBeChecked();
  });
});

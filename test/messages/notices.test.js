import { screen, waitFor } from '@testing-library/react-native';

import { createFakePushService } from '../fakes/pushService';
import {
  buildPlayerUser,
  emitSocketFrame,
  fakeApi,
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  runAction,
} from '../support';
import { createConversation, createMessage, openConversation, receiveMessage } from './arrange';

async function renderWithPush(options) {
  const pushService = createFakePushService(options);
  await renderApp({ user: buildPlayerUser(), services: { pushService } });
  return pushService;
}

it('asks for permission after the first sent message only, and registers the device', async () => {
  const device = { token: 'push-token', platform: 'ios' };
  const pushService = createFakePushService({ device });
  await openConversation(createConversation(), { services: { pushService } });
  expect(pushService.requestPermission).not.toHaveBeenCalled();

  for (const text of ['One', 'Two']) {
    await fillField('Message', text);
    await press('Send');
  }

  expect(pushService.requestPermission).toHaveBeenCalledTimes(1);
  expect(fakeApi.getRequests('POST /devices').map(({ body }) => body)).toEqual([device]);
});

it('shows a notice without a device token, and its tap opens the conversation', async () => {
  const pushService = await renderWithPush();
  const conversation = createConversation();

  await receiveMessage(conversation, 'Hi Maya');
  const [[notice]] = pushService.showNotice.mock.calls;
  await runAction(() => pushService.tapNotice(notice));

  expect(notice).toMatchObject({ title: 'Coach Bell', body: 'Hi Maya' });
  expect(fakeApi.getRequests('POST /devices')).toEqual([]);
  expect(getCurrentRoute().params).toEqual({ conversationId: conversation.id });
});

it('shows no notice for the conversation on screen', async () => {
  const conversation = createConversation();
  const { services } = await openConversation(conversation);

  await receiveMessage(conversation, 'Hi Maya');

  expect(services.pushService.showNotice).not.toHaveBeenCalled();
});

it('shows no notice when the frame has none', async () => {
  const pushService = await renderWithPush();
  const message = createMessage(createConversation());

  await emitSocketFrame({ type: 'message.new', message, notice: null });

  expect(pushService.showNotice).not.toHaveBeenCalled();
});

it('relies on the badge when permission is denied', async () => {
  await renderWithPush({ isPermissionGranted: false });

  await receiveMessage(createConversation(), 'Hi Maya');

  expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

it('shows a notice for notification.new', async () => {
  const pushService = await renderWithPush();
  const notice = { title: 'Check-in is open', body: 'Winter Open', path: '/tournaments' };

  await emitSocketFrame({ type: 'notification.new', notification: { kind: 'match', ...notice } });

  expect(pushService.showNotice).toHaveBeenCalledWith(notice);
});

it.each([
  ['/inbox', 'Inbox'],
  ['/no-such-screen', 'Home'],
  ['', 'Home'],
])('opens "%s" from a tapped notice as %s', async (path, routeName) => {
  const pushService = await renderWithPush();

  await runAction(() => pushService.tapNotice({ path }));

  await waitFor(() => expect(getCurrentRoute().name).toBe(routeName));
});

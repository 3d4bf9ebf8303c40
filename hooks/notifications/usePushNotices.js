import { useEffect, useEffectEvent } from 'react';

import { isConversationOnScreen } from '../messages/isConversationOnScreen';
import { useSocketEvent } from '../realtime/useSocketEvent';
import { useOpenPath } from '../useOpenPath';
import { useServices } from '../useServices';
import { registerPushDevice, useAskForPushPermission } from './useAskForPushPermission';

/** Shows a notice for socket events and opens a tapped one. The server applies the user's toggles. */
export function usePushNotices() {
  const services = useServices();
  const { pushService } = services;
  const askForPushPermission = useAskForPushPermission();
  const openPath = useEffectEvent(useOpenPath());

  useSocketEvent('message.new', async ({ message, notice }) => {
    if (!notice || isConversationOnScreen(message.conversation_id)) return;
    await askForPushPermission();
    await pushService.showNotice(notice);
  });

  useSocketEvent('notification.new', ({ notification: { title, body, path } }) => {
    pushService.showNotice({ title, body, path });
  });

  useEffect(() => {
    registerPushDevice(services);
    const removeListener = services.pushService.onReceive(({ path }) => openPath(path));
    return () => {
      removeListener();
      // The next user of the phone must not read this user's notices.
      services.pushService.clearNotices();
    };
  }, [services]);
}

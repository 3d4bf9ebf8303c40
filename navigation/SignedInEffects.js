import { useClipSync } from '../hooks/clips/useClipSync';
import { useMessageSync } from '../hooks/messages/useMessageSync';
import { useNotificationSync } from '../hooks/notifications/useNotifications';
import { usePushNotices } from '../hooks/notifications/usePushNotices';
import { useSocketConnection } from '../hooks/realtime/useSocketConnection';
import { useTournamentSync } from '../hooks/tournaments/useTournamentSync';
import { useSessionRenewal } from '../hooks/useSessionRenewal';

/** Mounts the hooks that run for as long as an onboarded user is signed in. */
export function SignedInEffects() {
  useSessionRenewal();
  useSocketConnection();
  useClipSync();
  useMessageSync();
  useNotificationSync();
  useTournamentSync();
  usePushNotices();
  return null;
}

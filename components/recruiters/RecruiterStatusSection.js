import { useNavigation } from '@react-navigation/native';

import { useSocketEvent } from '../../hooks/realtime/useSocketEvent';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { refreshCurrentUser } from '../../services/session';
import { Button, Notice } from '../ui';

/** Explains a pending or rejected application. It renders nothing for a verified recruiter. */
export function RecruiterStatusSection() {
  const navigation = useNavigation();
  const { status, school, rejection_reason: rejectionReason } = useCurrentUser().recruiter;
  const openEditor = () => navigation.navigate('EditRecruiter');

  // No event announces a decision that was made before the socket was ready.
  useSocketEvent('ready', () => {
    if (status === 'pending') refreshCurrentUser();
  });

  if (status === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        title="We're verifying your account"
        message={`An organizer is confirming that you work at ${school.name}. Until then you can browse public profiles, but you can't message players.`}
      >
        <Button compact variant="secondary" label="Edit application" onPress={openEditor} />
      </Notice>
    );
  }
  if (status === 'rejected') {
    return (
      <Notice tone="danger" title="We couldn't verify you" message={rejectionReason}>
        <Button compact label="Apply again" onPress={openEditor} />
      </Notice>
    );
  }
  return null;
}

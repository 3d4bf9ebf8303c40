import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { recordProfileView } from '../../services/api/recruiting';
import { useCurrentUser } from '../useCurrentUser';

/** Tells the player that a verified recruiter's school looked. A failure is not worth a message. */
export function useRecordProfileView(playerId) {
  const isVerified = useCurrentUser().recruiter?.status === 'verified';
  const { mutate } = useMutation({ mutationFn: recordProfileView });

  useEffect(() => {
    if (isVerified) mutate(playerId);
  }, [isVerified, mutate, playerId]);
}

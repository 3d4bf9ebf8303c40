import { useEffect, useState } from 'react';

import { Button } from '../ui';

const COOLDOWN_S = 30;
const MS_PER_SECOND = 1000;

/** Stays disabled for 30 seconds after `sentAt`, in epoch milliseconds. */
export function ResendCodeButton({ sentAt, onPress }) {
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = Math.floor(Math.max(now - sentAt, 0) / MS_PER_SECOND);
  const isCoolingDown = elapsedSeconds < COOLDOWN_S;

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    // Reads the clock, because timers stop while the user is in their mail app.
    const interval = setInterval(() => setNow(Date.now()), MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [isCoolingDown]);

  return (
    <Button
      variant="text"
      label={isCoolingDown ? `New code in ${COOLDOWN_S - elapsedSeconds} s` : 'Send a new code'}
      disabled={isCoolingDown}
      onPress={onPress}
    />
  );
}

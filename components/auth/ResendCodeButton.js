import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { AppText, Button } from '../ui';

const COOLDOWN_S = 30;
const MS_PER_SECOND = 1000;

/** Shows a countdown instead for 30 seconds after `sentAt`, in epoch milliseconds. */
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

  if (!isCoolingDown) return <Button variant="text" label="Send a new code" onPress={onPress} />;
  return (
    <AppText color="dim" align="center" style={styles.countdown}>
      Ask for a new code in {COOLDOWN_S - elapsedSeconds} s
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});

import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles';
import { AppText, Button } from '../ui';

const COOLDOWN_S = 30;
const MS_PER_SECOND = 1000;

/** Shows a countdown instead for 30 seconds after `sentAt`, in epoch milliseconds. */
export function ResendCodeButton({ sentAt, onPress }) {
  const now = useNow();
  const elapsedSeconds = Math.floor(Math.max(now - sentAt, 0) / MS_PER_SECOND);
  const isCoolingDown = elapsedSeconds < COOLDOWN_S;

  if (!isCoolingDown) return <Button variant="text" label="Send a new code" onPress={onPress} />;
  return (
    <AppText color="dim" align="center" style={styles.countdown}>
      Ask for a new code in {COOLDOWN_S - elapsedSeconds}&nbsp;s
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, QueryFallback, Wordmark } from '../components/ui';
import { signOut } from '../services/session';
import { colors, spacing } from '../styles';

/** Shown while a restored session has no cached user. */
export function LaunchScreen({ userQuery }) {
  return (
    <View style={styles.screen}>
      <Wordmark size="large" />
      <QueryFallback
        query={userQuery}
        skeleton={<ActivityIndicator aria-label="Loading" color={colors.accent} />}
        compact
      />
      {(userQuery.isError || userQuery.isPaused) && (
        <Button variant="text" label="Sign out" onPress={signOut} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.gutter,
  },
});

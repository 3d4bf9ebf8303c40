import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../layout';
import { Wordmark } from '../ui';

/** The header of the screens between Welcome and onboarding. */
export function WordmarkHeader() {
  return (
    <ScreenHeader>
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center' },
});

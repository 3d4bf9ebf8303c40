import axios from 'axios';
import { Platform, StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../styles';
import { addresses } from '../addresses';

function SignInButton({ onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name="apple" color="page" />
      <AppText variant="bodyStrong" color="page">
        Continue with Apple
      </AppText>
    </Touchable>
  );
}

/** Signs in as the one account of dev/apple_issuer.py, whose tokens the real server verifies. */
export const appleSignIn = {
  isAvailable: async () => Platform.OS !== 'android',
  requestCredential: async () => (await axios.get(`${addresses.appleUrl}/apple/credential`)).data,
  SignInButton,
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    backgroundColor: colors.text,
    borderRadius: radii.button,
  },
});

import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { radii, sizes } from '../../styles';

const BUTTON_STYLE = { height: sizes.control };

/** Apple's guidelines require its own artwork, which only the native button has. */
function SignInButton({ onPress }) {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.button}
      onPress={onPress}
      style={BUTTON_STYLE}
    />
  );
}

/**
 * Resolves to `{ identityToken, authorizationCode, nonce }`, or to null when the user cancels. The
 * token holds only the nonce's digest, so the token alone cannot sign in.
 */
async function requestCredential() {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const appleSignIn = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),
  requestCredential,
  SignInButton,
};

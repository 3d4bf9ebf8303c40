import { Button } from '../../components/ui';

export const APPLE_CREDENTIAL = {
  identityToken: 'identity-token',
  authorizationCode: 'authorization-code',
  nonce: 'nonce',
};

export function createFakeAppleSignIn(overrides) {
  return {
    isAvailable: async () => true,
    requestCredential: async () => APPLE_CREDENTIAL,
    SignInButton: ({ onPress }) => <Button label="Continue with Apple" onPress={onPress} />,
    ...overrides,
  };
}

import Constants from 'expo-constants';

/** The servers of `npm run dev` run on the computer that served this bundle. */
function getDevServerAddresses() {
  const host = globalThis.location?.hostname ?? Constants.expoConfig.hostUri.split(':')[0];
  const mailUrl = `http://${host}:${process.env.EXPO_PUBLIC_DEV_MAIL_PORT}`;
  return {
    apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
    socketUrl: `ws://${host}:${process.env.EXPO_PUBLIC_DEV_SOCKET_PORT}/ws`,
    mailUrl,
    appleUrl: mailUrl,
  };
}

// Browser tests inject their own addresses. Theirs have no mailUrl, which hides the sign-in panel.
export const addresses = globalThis.FIRSTPICK_ADDRESSES ?? getDevServerAddresses();

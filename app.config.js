/** Adds the settings of one build, from the environment, to app.json. */

function checkAddress(name, address, protocol) {
  // Expo sets NODE_ENV to production when it builds a release bundle.
  if (process.env.NODE_ENV === 'production' && !address?.startsWith(protocol)) {
    throw new Error(`A release build needs ${name} to start with ${protocol}, got ${address}`);
  }
  return address?.replace(/\/$/, '');
}

module.exports = ({ config }) => ({
  ...config,
  // The offline cache holds a minor's profile and messages, which must stay out of cloud backups.
  android: { ...config.android, allowBackup: false },
  extra: {
    apiUrl: checkAddress('API_URL', process.env.API_URL, 'https://'),
    socketUrl: checkAddress('SOCKET_URL', process.env.SOCKET_URL, 'wss://'),
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
});

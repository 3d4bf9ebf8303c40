const BACKGROUND_COLOR = '#0B0E1E';
const APPLICATION_ID = 'app.firstpick.mobile';

module.exports = {
  name: 'FirstPick',
  slug: 'firstpick',
  scheme: 'firstpick',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The offline cache holds a minor's profile and messages, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        photosPermission: 'FirstPick opens your library so you can pick a highlight or a logo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#6C5CE7' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-video',
    'expo-web-browser',
  ],
  extra: {
    apiUrl: process.env.API_URL,
    socketUrl: process.env.SOCKET_URL,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};

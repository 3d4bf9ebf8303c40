/** Adds the iOS privacy manifest and one build's settings, from the environment, to app.json. */

// The reasons that React Native and the installed modules give for Apple's required-reason APIs.
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

// Each is linked to the account, serves the app's own features and is never used for tracking.
const COLLECTED_DATA_TYPES = [
  'AudioData', // the sound of clips
  'CoarseLocation', // the state of a player's high school
  'CrashData',
  'CustomerSupport', // reports and disputes
  'DeviceID', // the push token
  'EmailAddress',
  'EmailsOrTextMessages',
  'GameplayContent', // ranks, stats and match results
  'Name',
  'OtherDataTypes', // GPA and graduation year
  'OtherUserContent', // bios, notes and school pages
  'PhotosorVideos', // clips and logos, in Apple's spelling
  'ProductInteraction', // profile views, follows and read receipts
  'SearchHistory', // saved searches
  'UserID',
];

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

function checkAddress(name, address, protocol) {
  // Expo sets NODE_ENV to production when it builds a release bundle.
  if (process.env.NODE_ENV === 'production' && !address?.startsWith(protocol)) {
    throw new Error(`A release build needs ${name} to start with ${protocol}, got ${address}`);
  }
  return address?.replace(/\/$/, '');
}

module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, privacyManifests },
  // The offline cache holds a minor's profile and messages, which must stay out of cloud backups.
  android: { ...config.android, allowBackup: false },
  extra: {
    apiUrl: checkAddress('API_URL', process.env.API_URL, 'https://'),
    socketUrl: checkAddress('SOCKET_URL', process.env.SOCKET_URL, 'wss://'),
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
});

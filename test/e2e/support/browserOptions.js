import { findExecutable } from '../../stack/system';

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Screen sizes and safe-area insets in points, by width. */
export const PHONES = {
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  430: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

function findChromium() {
  const executablePath = process.env.CHROMIUM_PATH || findExecutable(CHROMIUM_NAMES);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export const browserOptions = {
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  },
  viewport: PHONES[390].viewport,
  hasTouch: true,
  colorScheme: 'dark',
  locale: 'en-US',
  timezoneId: 'America/New_York',
  actionTimeout: 30_000,
};

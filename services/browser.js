import { openBrowserAsync } from 'expo-web-browser';

import { showToast } from '../stores/toast';
import { colors } from '../styles';

const BROWSER_OPTIONS = { toolbarColor: colors.page, controlsColor: colors.accent };

/** Opens `url` in the in-app browser. `siteName` names it in the toast that follows a failure. */
export async function openInBrowser(url, siteName = 'that page') {
  try {
    await openBrowserAsync(url, BROWSER_OPTIONS);
  } catch {
    // An Android phone may have no browser.
    showToast(`We couldn't open ${siteName} on this phone.`, { tone: 'danger' });
  }
}

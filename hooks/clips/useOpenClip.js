import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';

import { showToast } from '../../stores/toast';
import { colors } from '../../styles';

const BROWSER_OPTIONS = { toolbarColor: colors.page, controlsColor: colors.accent };

/** Returns a function that plays a ready clip: an upload in the app, a link in the in-app browser. */
export function useOpenClip() {
  const navigation = useNavigation();

  return function openClip(clip) {
    if (clip.source === 'upload') {
      navigation.navigate('ClipPlayer', { clipId: clip.id });
      return;
    }
    // It rejects on an Android phone without a browser.
    openBrowserAsync(clip.url, BROWSER_OPTIONS).catch(() =>
      showToast(`We couldn't open ${clip.site_name} on this phone.`, { tone: 'danger' }),
    );
  };
}

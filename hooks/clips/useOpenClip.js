import { useNavigation } from '@react-navigation/native';

import { openInBrowser } from '../../services/browser';

/** Returns a function that plays a ready clip: an upload in the app, a link in the in-app browser. */
export function useOpenClip() {
  const navigation = useNavigation();

  return function openClip(clip) {
    if (clip.source === 'link') openInBrowser(clip.url, clip.site_name);
    else navigation.navigate('ClipPlayer', { clipId: clip.id });
  };
}

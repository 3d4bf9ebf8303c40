import { Dimensions } from 'react-native';

/** Sets the system's text size, where 2 is 200%. Call it before rendering. */
export function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

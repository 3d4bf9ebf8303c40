import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Whether the system's text is so large that side-by-side texts must stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

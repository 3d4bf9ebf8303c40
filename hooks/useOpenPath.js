import { getStateFromPath, LinkingContext, useLinkTo } from '@react-navigation/native';
import { use } from 'react';

/** Returns `openPath(path)`, which opens a deep link path and ignores one that has no screen. */
export function useOpenPath() {
  const linkTo = useLinkTo();
  const { options } = use(LinkingContext);

  return function openPath(path) {
    if (path && getStateFromPath(path, options?.config)) linkTo(path);
  };
}

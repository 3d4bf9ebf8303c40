import { RefreshControl } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors } from '../../styles';

/** The `refreshControl` of a scroll view. It spins until the promise of `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }) {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...usePullToRefresh(onRefresh)}
      {...props}
    />
  );
}

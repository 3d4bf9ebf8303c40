import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { PullToRefresh } from '../ui';
import { FinalRow, getPairRowHeight, PairRow } from './BracketRow';
import { CONNECTOR_WIDTH } from './Connector';

// How much of the next round's cards shows at the right edge, as a share of the page. Large text
// needs that room for the gamer tags.
const NEXT_ROUND_WIDTH_RATIO = 0.19;
const SCROLL_SETTLE_DELAY_MS = 120;
const ROWS_PER_BATCH = 3;
const MOUNTED_VIEWPORT_COUNT = 3;

/**
 * One round as a virtualized list, with the next round's cards at its right edge. During a swipe the
 * page moves by one column instead of its full width, so that those cards fade into the next page.
 *
 * `anchor` is `{ position, sourceRound }`: every page but that of `sourceRound` scrolls to it.
 */
export function RoundPage({
  round,
  viewerId,
  isActive,
  pageWidth,
  scrollOffset,
  anchor,
  onAnchorChange,
  onRefresh,
}) {
  const listRef = useRef(null);
  const bottomInset = useBottomInset();
  const { number, rows } = round;
  const anchorIndex = Math.floor(anchor.position * rows.length);
  const rowHeight = getPairRowHeight(useWindowDimensions().fontScale);
  const [topRowIndex, setTopRowIndex] = useState(anchorIndex);
  const settledRowIndex = useDebouncedValue(topRowIndex, SCROLL_SETTLE_DELAY_MS);
  const nextRoundRatio = useIsLargeText() ? 0 : NEXT_ROUND_WIDTH_RATIO;
  const columnWidth = Math.round(pageWidth * (1 - nextRoundRatio)) - spacing.gutter;
  const cardWidth = columnWidth - CONNECTOR_WIDTH;
  const isFinal = rows[0].nextEntry === null;
  const RoundRow = isFinal ? FinalRow : PairRow;

  const transitionStyle = useAnimatedStyle(() => {
    const progress = scrollOffset.value / pageWidth - (number - 1);
    return {
      opacity: interpolate(progress, [-0.9, -0.3, 0.3, 0.9], [0, 1, 1, 0], Extrapolation.CLAMP),
      transform: [{ translateX: progress * (pageWidth - columnWidth) }],
    };
  });

  function scrollToAnchor() {
    listRef.current.scrollToOffset({ offset: anchorIndex * rowHeight, animated: false });
  }

  const followAnchor = useEffectEvent(({ sourceRound }) => {
    if (sourceRound !== number) scrollToAnchor();
  });
  useEffect(() => followAnchor(anchor), [anchor]);

  const reportAnchor = useEffectEvent((rowIndex) => {
    if (!isActive || rowIndex === anchorIndex) return;
    onAnchorChange({ position: rowIndex / rows.length, sourceRound: number });
  });
  useEffect(() => reportAnchor(settledRowIndex), [settledRowIndex]);

  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[
        styles.page,
        { width: isFinal ? pageWidth : spacing.gutter + columnWidth + cardWidth },
        !isActive && styles.inactive,
        transitionStyle,
      ]}
    >
      {/* FlashList estimates row heights, and overlaps rows after a long jump. These are known. */}
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.entries[0].match.id}
        renderItem={({ item }) => <RoundRow row={item} viewerId={viewerId} cardWidth={cardWidth} />}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialNumToRender={ROWS_PER_BATCH}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={MOUNTED_VIEWPORT_COUNT}
        onContentSizeChange={scrollToAnchor}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setTopRowIndex(Math.max(Math.round(contentOffset.y / rowHeight), 0))
        }
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: spacing.gutter, paddingBottom: bottomInset }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  inactive: { pointerEvents: 'none' },
});

import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles';
import { PullToRefresh } from '../ui';
import { FinalRow, PairRow } from './BracketRow';
import { CONNECTOR_WIDTH } from './Connector';

// How much of the next round's cards shows at the right edge, as a share of the page.
const NEXT_ROUND_WIDTH_RATIO = 0.19;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 150 };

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
  const [initialIndex] = useState(anchorIndex);
  const columnWidth = Math.round(pageWidth * (1 - NEXT_ROUND_WIDTH_RATIO)) - spacing.gutter;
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

  useEffect(() => {
    if (anchor.sourceRound === number) return;
    listRef.current.scrollToIndex({ index: anchorIndex, animated: false });
  }, [anchor, anchorIndex, number]);

  function reportAnchor({ viewableItems: [firstItem] }) {
    if (!isActive || !firstItem || firstItem.index === anchorIndex) return;
    onAnchorChange({ position: firstItem.index / rows.length, sourceRound: number });
  }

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
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.entries[0].match.id}
        renderItem={({ item }) => <RoundRow row={item} viewerId={viewerId} cardWidth={cardWidth} />}
        initialScrollIndex={initialIndex}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportAnchor}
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

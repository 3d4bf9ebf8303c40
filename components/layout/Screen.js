import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, spacing } from '../../styles';
import { Gradient, PullToRefresh } from '../ui';
import { ActionBar } from './ActionBar';
import { HeroScrollContext } from './HeroScrollContext';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

const HERO_NAME_BOTTOM = 40;
const SCROLL_EVENT_INTERVAL_MS = 50;

/**
 * The frame of every screen: header, offline banner, content and pinned `footer`.
 *
 * A stack screen passes `title`, or its own `header`. A tab passes neither. The content scrolls inside
 * the gutter, below the full-width `hero`. With `scroll={false}` it is a bare column, for a list.
 * `backdrop`, an entry of `gradients`, tints the top of the screen.
 */
export function Screen({
  title,
  header = title !== undefined && <ScreenHeader title={title} />,
  hero,
  backdrop,
  footer,
  scroll = true,
  onRefresh,
  updatedAt,
  offlineMessage,
  children,
}) {
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.gutter + (footer ? 0 : bottomInset);
  const [isHeroScrolled, setIsHeroScrolled] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsHeroScrolled(nativeEvent.contentOffset.y > HERO_NAME_BOTTOM);
  }

  return (
    <View style={styles.screen}>
      {backdrop && <Gradient vertical colors={backdrop} style={styles.backdrop} />}
      <HeroScrollContext value={isHeroScrolled}>{header}</HeroScrollContext>
      <OfflineBanner message={offlineMessage} updatedAt={updatedAt} />
      {scroll ? (
        <ScrollView
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          onScroll={hero ? handleScroll : undefined}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {hero}
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: 280 },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});

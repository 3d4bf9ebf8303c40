import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, spacing } from '../../styles';
import { PullToRefresh } from '../ui';
import { ActionBar } from './ActionBar';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of every screen: header, offline banner, content and pinned `footer`.
 *
 * A stack screen passes `title`, or its own `header`. A tab passes neither. The content scrolls inside
 * the gutter, below the full-width `hero`. With `scroll={false}` it is a bare column, for a list.
 */
export function Screen({
  title,
  header = title !== undefined && <ScreenHeader title={title} />,
  hero,
  footer,
  scroll = true,
  onRefresh,
  updatedAt,
  offlineMessage,
  children,
}) {
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.gutter + (footer ? 0 : bottomInset);

  return (
    <View style={styles.screen}>
      {header}
      <OfflineBanner message={offlineMessage} updatedAt={updatedAt} />
      {scroll ? (
        <ScrollView
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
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
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});

import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { getPagedResults } from '../../hooks/usePagedQuery';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { colors, spacing } from '../../styles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { PullToRefresh } from './PullToRefresh';
import { hasDisplayableData, QueryFallback } from './QueryView';

// Otherwise a row that a refetch puts first is inserted above the visible area.
const NO_POSITION_ANCHOR = { disabled: true };

export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage({ cancelRefetch: false });
  }
}

export function PageStatus({ query }) {
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.accent} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Column gap="xs">
        <AppText variant="caption" color="muted" align="center">
          Couldn't load more.
        </AppText>
        <Button variant="text" label="Retry" onPress={() => query.fetchNextPage()} />
      </Column>
    );
  }
  return null;
}

/**
 * The list of a `usePagedQuery`, with every state, paging and pull to refresh. `header` scrolls with
 * the rows and stays mounted in all states. `items` overrides the query's rows. Other props go to
 * FlashList.
 */
export function PagedList({
  query,
  items = getPagedResults(query.data),
  header,
  empty,
  skeleton,
  gap = 'sm',
  onRefresh = query.refetch,
  renderItem,
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const hasData = hasDisplayableData(query);
  useRefetchOnFocus(query);

  return (
    <FlashList
      data={hasData ? items : []}
      keyExtractor={(item) => String(item.id)}
      renderItem={(info) => <View style={{ paddingBottom: spacing[gap] }}>{renderItem(info)}</View>}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={hasData ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <View style={{ paddingBottom: bottomInset + spacing.sm }}>
          <PageStatus query={query} />
        </View>
      }
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.md },
});

import { StyleSheet } from 'react-native';

import { usePlayerCountQuery, usePlayerSearchQuery } from '../../hooks/players/usePlayerSearch';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useGamesQuery } from '../../hooks/useGamesQuery';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { spacing } from '../../styles';
import {
  describeFilters,
  formatPlayerCount,
  pickCriteria,
  removeCriteria,
} from '../../utils/searchCriteria';
import { Screen } from '../layout';
import { BookmarkablePlayerCard } from '../recruiting/BookmarkablePlayerCard';
import { SaveSearchButton } from '../recruiting/SaveSearchButton';
import {
  AppText,
  ChipRow,
  Column,
  EmptyState,
  Notice,
  PagedList,
  RemovableChip,
  Row,
  SearchField,
} from '../ui';
import { SearchFilterButton } from './SearchFilterButton';

function SearchControls({ criteria, onChange }) {
  const filters = describeFilters(criteria, useGamesQuery().data);

  return (
    <>
      <Row>
        <SearchField
          value={criteria.q ?? ''}
          onChangeText={(q) => onChange(pickCriteria({ ...criteria, q }))}
          label="Name or gamer tag"
          placeholder="Name or tag"
          maxLength={80}
          style={styles.fill}
        />
        <SearchFilterButton criteria={criteria} filterCount={filters.length} onChange={onChange} />
      </Row>
      {filters.length > 0 && (
        <ChipRow>
          {filters.map(({ label, names }) => (
            <RemovableChip
              key={names[0]}
              label={label}
              onRemove={() => onChange(removeCriteria(criteria, names))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function ResultsHeader({ criteria }) {
  const isVerified = useCurrentUser().recruiter.status === 'verified';
  const count = usePlayerCountQuery(criteria).data;

  return (
    <>
      {!isVerified && (
        <Notice message="You're seeing public profiles. Verified coaches also see recruiters-only players." />
      )}
      <Row spread wrap>
        <AppText variant="caption" color="dim" accessibilityLiveRegion="polite">
          {count ? `${formatPlayerCount(count)} · by Varsity Score` : 'By Varsity Score'}
        </AppText>
        <SaveSearchButton criteria={criteria} />
      </Row>
    </>
  );
}

function NoResults({ hasCriteria, onClear }) {
  if (!hasCriteria) {
    return (
      <EmptyState
        icon="account-search"
        title="No players yet"
        message="Players appear here as soon as they finish a profile. Pull down to check again."
      />
    );
  }
  return (
    <EmptyState
      icon="account-search"
      title="No players match"
      message="Try another name or fewer filters. Or save this search, and new players who match show up on Home."
      action={{ label: 'Clear search and filters', variant: 'secondary', onPress: onClear }}
    />
  );
}

/** The search screen's body. `tabs` go above the search field. */
export function PlayerSearch({ tabs, criteria, onChange }) {
  const nameQuery = useDebouncedValue(criteria.q?.trim());
  const appliedCriteria = pickCriteria({ ...criteria, q: nameQuery });
  const query = usePlayerSearchQuery(appliedCriteria);
  const refetchActiveQueries = useRefetchActiveQueries();

  return (
    <Screen scroll={false} updatedAt={query.dataUpdatedAt}>
      <Column gap="sm" style={styles.controls}>
        {tabs}
        <SearchControls criteria={criteria} onChange={onChange} />
      </Column>
      <PagedList
        // A new search starts at the top.
        key={JSON.stringify(appliedCriteria)}
        query={query}
        onRefresh={refetchActiveQueries}
        header={<ResultsHeader criteria={appliedCriteria} />}
        empty={
          <NoResults
            hasCriteria={Object.keys(appliedCriteria).length > 0}
            onClear={() => onChange({})}
          />
        }
        renderItem={({ item }) => (
          <BookmarkablePlayerCard player={item} gameId={appliedCriteria.game_id} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  fill: { flex: 1 },
});

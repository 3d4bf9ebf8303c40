import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { STATE_OPTIONS } from '../../constants/states';
import {
  hasRankingFilters,
  NO_RANKING_FILTERS,
  useRankingsQuery,
} from '../../hooks/scores/useRankingsQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getPagedResults } from '../../hooks/usePagedQuery';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { openScreen } from '../../navigation/navigationRef';
import { BAR_MAX_FONT_SCALE, spacing } from '../../styles';
import { formatDateTime, formatTime } from '../../utils/dates';
import { getGradYearOptions } from '../../utils/players';
import { GameFilterChip } from '../games/GameFilterChip';
import { Screen, ScreenTitle } from '../layout';
import { AppText, ChipRow, Column, EmptyState, FilterChip, PagedList } from '../ui';
import { OwnRankingRow } from './OwnRankingRow';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankingRow } from './RankingRow';

function UpdatedTime({ computedAt }) {
  if (!computedAt) return null;
  return (
    <AppText variant="caption" color="dim" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
      Updated {isToday(computedAt) ? formatTime(computedAt) : formatDateTime(computedAt)}
    </AppText>
  );
}

function RankingFilters({ filters, onChange }) {
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });

  return (
    <ChipRow>
      <GameFilterChip {...bindFilter('game_id')} />
      <FilterChip
        label="Class"
        placeholder="Any year"
        options={getGradYearOptions()}
        {...bindFilter('grad_year')}
      />
      <FilterChip
        label="State"
        placeholder="Any state"
        options={STATE_OPTIONS}
        {...bindFilter('state')}
      />
    </ChipRow>
  );
}

function NoRankings({ isFiltered, onClear }) {
  if (isFiltered) {
    return (
      <EmptyState
        icon="podium"
        title="No ranked players match"
        message="Try another game, year or state."
        action={{ label: 'Clear filters', variant: 'secondary', onPress: onClear }}
      />
    );
  }
  return (
    <EmptyState
      icon="podium"
      title="No one is ranked yet"
      message="Players are ranked within an hour of finishing their first tournament match."
      action={{ label: 'See tournaments', onPress: () => openScreen('Tournaments') }}
    />
  );
}

/** The national rankings, as a whole screen. `tabs` take the place of the title. */
export function Rankings({ tabs }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [filters, setFilters] = useState(NO_RANKING_FILTERS);
  const query = useRankingsQuery(filters);
  const refetchActiveQueries = useRefetchActiveQueries();
  const rows = getPagedResults(query.data);
  const hasPodium = !useIsLargeText() && rows.length >= PODIUM_SIZE;
  const hasOwnRow = Boolean(user.player) && (query.isLoading || rows.length > 0);
  const computedAt = query.data?.pages[0].computed_at;
  const updatedTime = <UpdatedTime computedAt={computedAt} />;
  const openProfile = (row) => navigation.navigate('PlayerProfile', { playerId: row.id });

  return (
    <Screen scroll={false} updatedAt={query.dataUpdatedAt}>
      <Column gap="sm" style={styles.controls}>
        {tabs ?? <ScreenTitle title="Rankings" right={updatedTime} />}
        <RankingFilters filters={filters} onChange={setFilters} />
        {tabs && updatedTime}
      </Column>
      <PagedList
        // New filters start at the top.
        key={JSON.stringify(filters)}
        query={query}
        onRefresh={refetchActiveQueries}
        items={hasPodium ? rows.slice(PODIUM_SIZE) : rows}
        header={hasPodium && <Podium rows={rows} viewerId={user.id} onPressRow={openProfile} />}
        empty={
          hasPodium ? null : (
            <NoRankings
              isFiltered={hasRankingFilters(filters)}
              onClear={() => setFilters(NO_RANKING_FILTERS)}
            />
          )
        }
        renderItem={({ item }) => (
          <RankingRow
            highlighted={item.id === user.id}
            nationalRank={item.national_rank}
            name={item.display_name}
            title={item.gamer_tag}
            subtitle={[item.game_name, item.grad_year, item.state].filter(Boolean).join(' · ')}
            score={item.varsity_score}
            onPress={() => openProfile(item)}
          />
        )}
      />
      {hasOwnRow && <OwnRankingRow player={user.player} computedAt={computedAt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});

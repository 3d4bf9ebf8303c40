import { useState } from 'react';

import { GameFilterChip } from '../../components/games/GameFilterChip';
import { Screen, ScreenTitle } from '../../components/layout';
import { SchoolCard } from '../../components/schools/SchoolCard';
import {
  Chip,
  ChipRow,
  EmptyState,
  FilterChip,
  PagedList,
  SearchField,
  SkeletonCards,
  TextLink,
} from '../../components/ui';
import { STATE_OPTIONS } from '../../constants/states';
import { useSchoolsQuery } from '../../hooks/schools/useSchoolQueries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const NO_FILTERS = {
  game_id: null,
  state: null,
  offers_scholarship: null,
  followed: null,
  unlisted: null,
};
const MAX_QUERY_LENGTH = 120;

function SortLink({ sort, onChange }) {
  const isByFit = sort === 'fit';
  return (
    <TextLink
      icon="swap-vertical"
      label={isByFit ? 'Best fit first' : 'A to Z'}
      aria-label={isByFit ? 'Sorted by fit. Sort by name' : 'Sorted by name. Sort by fit'}
      onPress={() => onChange(isByFit ? 'name' : 'fit')}
    />
  );
}

function FilterChips({ filters, role, onChange }) {
  const bindValue = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const bindFlag = (name) => ({
    selected: filters[name] === true,
    onPress: () => onChange({ ...filters, [name]: filters[name] ? null : true }),
  });

  return (
    <ChipRow>
      <GameFilterChip {...bindValue('game_id')} />
      <Chip label="Scholarships" {...bindFlag('offers_scholarship')} />
      <FilterChip
        label="State"
        placeholder="Any state"
        options={STATE_OPTIONS}
        {...bindValue('state')}
      />
      {role === 'player' && <Chip label="Following" {...bindFlag('followed')} />}
      {role === 'organizer' && <Chip label="Unlisted" {...bindFlag('unlisted')} />}
    </ChipRow>
  );
}

export default function SchoolsScreen() {
  const { role } = useCurrentUser();
  const isPlayer = role === 'player';
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState(isPlayer ? 'fit' : 'name');
  const q = useDebouncedValue(searchText.trim()) || null;
  const query = useSchoolsQuery({ ...filters, q, sort });
  const isFiltered = q !== null || Object.values(filters).some(Boolean);

  function clearFilters() {
    setSearchText('');
    setFilters(NO_FILTERS);
  }

  const header = (
    <>
      <ScreenTitle
        title="Schools"
        right={isPlayer && <SortLink sort={sort} onChange={setSort} />}
      />
      <SearchField
        placeholder="School name or city"
        maxLength={MAX_QUERY_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FilterChips filters={filters} role={role} onChange={setFilters} />
    </>
  );
  const empty = isFiltered ? (
    <EmptyState
      icon="school-outline"
      title="No schools match"
      message="Try another name or fewer filters."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="school-outline"
      title="No schools yet"
      message="Programs show up here once FirstPick has verified them."
      action={{ label: 'Refresh', onPress: () => query.refetch() }}
    />
  );

  return (
    <Screen scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        header={header}
        empty={empty}
        skeleton={<SkeletonCards count={4} />}
        renderItem={({ item }) => <SchoolCard school={item} />}
      />
    </Screen>
  );
}

import { openPlayerSearch } from '../../hooks/recruiting/openPlayerSearch';
import { useSavedFiltersQuery } from '../../hooks/recruiting/useRecruitingQueries';
import { Screen } from '../layout';
import { EmptyState, PagedList } from '../ui';
import { SavedFilterRow } from './SavedFilterRow';

/** The Searches half of the Saved tab. `tabs` go above the list. */
export function SavedFilterList({ tabs }) {
  const query = useSavedFiltersQuery();
  return (
    <Screen scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        header={tabs}
        empty={
          <EmptyState
            icon="bell-plus-outline"
            title="No saved searches"
            message="Filter players, then tap Save search. We'll show you who newly matches."
            action={{ label: 'Search players', onPress: () => openPlayerSearch() }}
          />
        }
        renderItem={({ item }) => <SavedFilterRow key={item.id} savedFilter={item} />}
      />
    </Screen>
  );
}

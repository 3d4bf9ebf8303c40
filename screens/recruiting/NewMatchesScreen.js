import { useEffect } from 'react';

import { Screen } from '../../components/layout';
import { NewMatchCard } from '../../components/recruiting/NewMatchCard';
import { AppText, Button, EmptyState, PagedList, SkeletonCards } from '../../components/ui';
import { openPlayerSearch } from '../../hooks/recruiting/openPlayerSearch';
import { useRecruitingMutation } from '../../hooks/recruiting/useRecruitingMutation';
import {
  useNewMatchesQuery,
  useRecruiterHomeQuery,
} from '../../hooks/recruiting/useRecruitingQueries';
import { getPagedResults } from '../../hooks/usePagedQuery';
import { openScreen } from '../../navigation/navigationRef';
import { markMatchesSeen } from '../../services/api/recruiting';

/** The new players of the `savedFilterId` param, or of all filters. Leaving marks them as seen. */
export default function NewMatchesScreen({ navigation, route }) {
  const savedFilterId = route.params?.savedFilterId;
  const query = useNewMatchesQuery(savedFilterId);
  const savedFilters = useRecruiterHomeQuery().data?.saved_filters ?? [];
  const savedFilter = savedFilters.find(({ id }) => id === savedFilterId);
  const lastMatchId = getPagedResults(query.data)[0]?.id;
  const { mutate: markSeen } = useRecruitingMutation({ mutationFn: markMatchesSeen });

  useEffect(() => {
    if (lastMatchId === undefined) return undefined;
    return navigation.addListener('beforeRemove', () => markSeen({ savedFilterId, lastMatchId }));
  }, [navigation, markSeen, savedFilterId, lastMatchId]);

  return (
    <Screen
      title={savedFilter?.name ?? 'New players'}
      scroll={false}
      updatedAt={query.dataUpdatedAt}
      footer={
        savedFilter && (
          <Button
            icon="magnify"
            label="Run the full search"
            onPress={() => openPlayerSearch(savedFilter.criteria)}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={
          lastMatchId !== undefined && (
            <AppText variant="caption" color="dim">
              Newly matching since you last looked. Save the ones you like: this list clears when
              you leave.
            </AppText>
          )
        }
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title="You're all caught up"
            message="Players who join or rank up into your saved searches show here."
            action={{
              label: 'Saved searches',
              variant: 'secondary',
              onPress: () => openScreen('Saved', { view: 'searches' }),
            }}
          />
        }
        skeleton={<SkeletonCards count={4} />}
        renderItem={({ item }) => (
          <NewMatchCard match={item} savedFilters={savedFilter ? [savedFilter] : savedFilters} />
        )}
      />
    </Screen>
  );
}

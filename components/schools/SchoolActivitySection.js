import { useNavigation } from '@react-navigation/native';

import {
  useProfileViewsQuery,
  useScoutingActivityQuery,
} from '../../hooks/schools/useSchoolQueries';
import { getPagedResults } from '../../hooks/usePagedQuery';
import { openScreen } from '../../navigation/navigationRef';
import { EmptyState, QueryView, RowGroup, Section } from '../ui';
import { SchoolActivityRow } from './SchoolActivityRow';

const PREVIEW_SIZE = 3;

/** Picks the latest rows, with at least one of each kind that has any. */
function selectPreviewRows(views, scouting) {
  const viewCount = PREVIEW_SIZE - Math.min(scouting.length, 1);
  return [...views.slice(0, viewCount), ...scouting].slice(0, PREVIEW_SIZE);
}

function ActivityRows({ rows }) {
  if (rows.length === 0) {
    return (
      <EmptyState
        compact
        icon="binoculars"
        title="No school activity yet"
        message="Schools that view your profile or scout your tournaments show up here."
        action={{
          label: 'Browse schools',
          variant: 'secondary',
          onPress: () => openScreen('Schools'),
        }}
      />
    );
  }
  return (
    <RowGroup>
      {rows.map((activity) => (
        <SchoolActivityRow key={activity.id} activity={activity} />
      ))}
    </RowGroup>
  );
}

/** The section of Player Home. */
export function SchoolActivitySection() {
  const navigation = useNavigation();
  const viewsQuery = useProfileViewsQuery();
  const scoutingQuery = useScoutingActivityQuery();
  const rows = selectPreviewRows(
    getPagedResults(viewsQuery.data),
    getPagedResults(scoutingQuery.data),
  );
  const seeAllAction = {
    label: 'See all',
    'aria-label': 'See all school activity',
    onPress: () => navigation.navigate('SchoolActivity'),
  };

  return (
    <Section title="School activity" action={rows.length > 0 && seeAllAction}>
      <QueryView compact query={viewsQuery}>
        {() => (
          <QueryView compact query={scoutingQuery}>
            {() => <ActivityRows rows={rows} />}
          </QueryView>
        )}
      </QueryView>
    </Section>
  );
}

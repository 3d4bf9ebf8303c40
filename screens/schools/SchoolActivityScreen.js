import { useState } from 'react';

import { Screen } from '../../components/layout';
import { SchoolActivityRow } from '../../components/schools/SchoolActivityRow';
import { EmptyState, PagedList, RowGroup, SegmentedTabs } from '../../components/ui';
import {
  useProfileViewsQuery,
  useScoutingActivityQuery,
} from '../../hooks/schools/useSchoolQueries';
import { openScreen } from '../../navigation/navigationRef';

const TAB_OPTIONS = [
  { value: 'views', label: 'Profile views' },
  { value: 'scouting', label: 'Scouting' },
];
const EMPTY_STATES = {
  views: {
    icon: 'eye-outline',
    title: 'No profile views yet',
    message: "Follow the schools you like. Their coaches see who's interested.",
    action: { label: 'Browse schools', onPress: () => openScreen('Schools') },
  },
  scouting: {
    icon: 'binoculars',
    title: 'No scouts right now',
    message: 'Enter a tournament to see which schools are watching it.',
    action: { label: 'Find a tournament', onPress: () => openScreen('Tournaments') },
  },
};

export default function SchoolActivityScreen() {
  const [tab, setTab] = useState('views');
  const query = { views: useProfileViewsQuery(), scouting: useScoutingActivityQuery() }[tab];

  return (
    <Screen title="School activity" scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        header={<SegmentedTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />}
        empty={<EmptyState {...EMPTY_STATES[tab]} />}
        renderItem={({ item }) => (
          <RowGroup>
            <SchoolActivityRow activity={item} />
          </RowGroup>
        )}
      />
    </Screen>
  );
}

import { useState } from 'react';

import { PlayerSearch } from '../../components/players/PlayerSearch';
import { Rankings } from '../../components/scores/Rankings';
import { SegmentedTabs } from '../../components/ui';
import { pickCriteria } from '../../utils/searchCriteria';

const VIEW_OPTIONS = [
  { value: 'search', label: 'Search' },
  { value: 'rankings', label: 'Rankings' },
];

/** The Recruiter's Players tab. Navigating here with a `criteria` param runs that search. */
export default function PlayersScreen({ route }) {
  const [view, setView] = useState('search');
  const [criteria, setCriteria] = useState({});
  const [appliedParams, setAppliedParams] = useState();

  if (route.params?.criteria && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setCriteria(pickCriteria(route.params.criteria));
    setView('search');
  }

  const tabs = <SegmentedTabs options={VIEW_OPTIONS} value={view} onChange={setView} />;
  if (view === 'rankings') return <Rankings tabs={tabs} />;
  return <PlayerSearch tabs={tabs} criteria={criteria} onChange={setCriteria} />;
}

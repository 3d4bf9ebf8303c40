import { PipelineList } from '../../components/recruiting/PipelineList';
import { SavedFilterList } from '../../components/recruiting/SavedFilterList';
import { SegmentedTabs } from '../../components/ui';
import { getStage } from '../../constants/stages';

const VIEW_OPTIONS = [
  { value: 'players', label: 'Pipeline' },
  { value: 'searches', label: 'Searches' },
];

/** The view and the stage are route params, so that Home can open either. */
export default function SavedScreen({ navigation, route }) {
  const view = route.params?.view === 'searches' ? 'searches' : 'players';
  const tabs = (
    <SegmentedTabs
      options={VIEW_OPTIONS}
      value={view}
      onChange={(nextView) => navigation.setParams({ view: nextView })}
    />
  );

  if (view === 'searches') return <SavedFilterList tabs={tabs} />;
  return (
    <PipelineList
      tabs={tabs}
      stage={getStage(route.params?.stage)?.value ?? null}
      onStageChange={(stage) => navigation.setParams({ stage })}
    />
  );
}

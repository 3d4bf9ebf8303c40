import { Screen } from '../../components/layout';
import { RecruiterStatusSection } from '../../components/recruiters/RecruiterStatusSection';
import {
  InterestedPlayersSection,
  NewPlayersSection,
  SavedPlayersSection,
} from '../../components/recruiting/HomeSections';
import { PipelineSummary } from '../../components/recruiting/PipelineSummary';
import { RosterNeedsSection } from '../../components/schools/RosterNeedsSection';
import { LiveTournamentsSection } from '../../components/tournaments/LiveTournamentsSection';
import { hasDisplayableData, QueryView, SkeletonCards } from '../../components/ui';
import { useRecruiterHomeQuery } from '../../hooks/recruiting/useRecruitingQueries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';

export default function RecruiterHomeScreen() {
  const { school } = useCurrentUser().recruiter;
  const query = useRecruiterHomeQuery();
  const refetchActiveQueries = useRefetchActiveQueries();

  return (
    <Screen onRefresh={refetchActiveQueries} updatedAt={query.dataUpdatedAt}>
      <RecruiterStatusSection />
      <QueryView compact query={query} skeleton={<SkeletonCards count={3} height={150} />}>
        {(home) => (
          <>
            <PipelineSummary schoolName={school.name} stageCounts={home.stage_counts} />
            <RosterNeedsSection schoolId={school.id} />
            <NewPlayersSection home={home} />
          </>
        )}
      </QueryView>
      <LiveTournamentsSection />
      {hasDisplayableData(query) && (
        <>
          <InterestedPlayersSection home={query.data} />
          <SavedPlayersSection home={query.data} />
        </>
      )}
    </Screen>
  );
}

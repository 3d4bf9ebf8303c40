import { Screen, ScreenTitle } from '../../components/layout';
import { ManagedTournamentsSection } from '../../components/organizer/ManagedTournamentsSection';
import { MatchDaySection } from '../../components/organizer/MatchDaySection';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';

export default function ConsoleScreen() {
  const refetchActiveQueries = useRefetchActiveQueries();

  return (
    <Screen onRefresh={refetchActiveQueries}>
      <ScreenTitle title="Console" />
      <MatchDaySection />
      <ManagedTournamentsSection />
    </Screen>
  );
}

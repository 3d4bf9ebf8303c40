import { Screen } from '../../components/layout';
import { SchoolActivitySection } from '../../components/schools/SchoolActivitySection';
import { ScoreSection } from '../../components/scores/ScoreSection';
import { PlayerScheduleSections } from '../../components/tournaments/PlayerScheduleSections';
import { ListRow, RowGroup } from '../../components/ui';
import { useUnreadMessageCount } from '../../hooks/messages/useUnreadMessageCount';
import { useOwnProfileQuery } from '../../hooks/players/usePlayerQuery';
import { useScoreSummaryQuery, useScoreSync } from '../../hooks/scores/useScoreQueries';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { openScreen } from '../../navigation/navigationRef';
import { formatCount } from '../../utils/numbers';

export default function PlayerHomeScreen() {
  const refetchActiveQueries = useRefetchActiveQueries();
  const { dataUpdatedAt } = useScoreSummaryQuery();
  const unreadCount = useUnreadMessageCount();
  useScoreSync();
  // Loaded here so that the profile opens offline, even if the player has not visited it.
  useOwnProfileQuery();

  return (
    <Screen onRefresh={refetchActiveQueries} updatedAt={dataUpdatedAt}>
      <ScoreSection />
      <PlayerScheduleSections />
      <SchoolActivitySection />
      <RowGroup>
        <ListRow
          icon="message-text"
          title={
            unreadCount > 0 ? formatCount(unreadCount, 'unread message') : 'No unread messages'
          }
          onPress={() => openScreen('Inbox')}
        />
      </RowGroup>
    </Screen>
  );
}

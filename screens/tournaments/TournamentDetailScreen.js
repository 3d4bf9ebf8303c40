import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { QueryScreen, Screen } from '../../components/layout';
import { ChampionCard } from '../../components/tournaments/ChampionCard';
import { ParticipantsSection } from '../../components/tournaments/Participants';
import { RegistrationNotice } from '../../components/tournaments/RegistrationNotice';
import { ScoutingSection } from '../../components/tournaments/ScoutingSchools';
import { StartCountdown } from '../../components/tournaments/StartCountdown';
import {
  ButtonRow,
  useTournamentButtons,
} from '../../components/tournaments/TournamentActionButtons';
import {
  PointsSection,
  RulesSection,
  ScheduleSection,
} from '../../components/tournaments/TournamentInfoSections';
import {
  CapacityBar,
  TournamentBanner,
  TournamentFacts,
} from '../../components/tournaments/TournamentParts';
import { Card, Column, SkeletonCards } from '../../components/ui';
import { useTournamentSubscription } from '../../hooks/realtime/useTournamentSubscription';
import { tournamentKeys } from '../../hooks/tournaments/queryKeys';
import { useTournamentQuery } from '../../hooks/tournaments/useTournamentQuery';
import { hasEnded, isUpcoming } from '../../utils/tournaments';

function TournamentDetail({ tournament, updatedAt }) {
  const queryClient = useQueryClient();
  const buttons = useTournamentButtons(tournament);
  const isOver = hasEnded(tournament);
  useTournamentSubscription(tournament.id);

  return (
    <Screen
      title="Tournament"
      footer={buttons.length > 0 && <ButtonRow buttons={buttons} />}
      onRefresh={() =>
        queryClient.refetchQueries({
          queryKey: tournamentKeys.detail(tournament.id),
          type: 'active',
        })
      }
      updatedAt={updatedAt}
    >
      <Card padded={false}>
        <TournamentBanner large tournament={tournament} />
        <Column gap="lg" style={styles.facts}>
          <TournamentFacts tournament={tournament} />
          {isUpcoming(tournament) && <CapacityBar tournament={tournament} />}
        </Column>
      </Card>
      <RegistrationNotice tournament={tournament} />
      {isUpcoming(tournament) && <StartCountdown startsAt={tournament.starts_at} />}
      {tournament.champion_gamer_tag !== null && (
        <ChampionCard gamerTag={tournament.champion_gamer_tag} />
      )}
      {isOver ? (
        <ParticipantsSection tournament={tournament} />
      ) : (
        <ScheduleSection tournament={tournament} />
      )}
      <RulesSection rules={tournament.rules} />
      {!isOver && <PointsSection pointsByReason={tournament.points_by_reason} />}
      <ScoutingSection tournamentId={tournament.id} />
      {!isOver && <ParticipantsSection tournament={tournament} />}
    </Screen>
  );
}

export default function TournamentDetailScreen({ route }) {
  const query = useTournamentQuery(route.params.tournamentId);

  return (
    <QueryScreen title="Tournament" query={query} skeleton={<SkeletonCards height={190} />}>
      {(tournament) => (
        <TournamentDetail
          key={tournament.id}
          tournament={tournament}
          updatedAt={query.dataUpdatedAt}
        />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  facts: { padding: 14 },
});

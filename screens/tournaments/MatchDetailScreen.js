import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { QueryScreen, Screen, ScreenHeader } from '../../components/layout';
import { DisputeButton, DisputeDialog } from '../../components/matches/Dispute';
import { LobbySection } from '../../components/matches/LobbySection';
import { MatchNotices, ScoreReportNotice } from '../../components/matches/MatchNotices';
import { NextMatchCard } from '../../components/matches/NextMatchCard';
import { Scoreboard } from '../../components/matches/Scoreboard';
import { ScoreReportButton } from '../../components/matches/ScoreReportButton';
import { OrganizerMatchPanel } from '../../components/organizer/OrganizerMatchPanel';
import {
  GameGlyph,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  SkeletonCards,
} from '../../components/ui';
import { useTournamentSubscription } from '../../hooks/realtime/useTournamentSubscription';
import { useMatchQuery, useUpcomingMatchesQuery } from '../../hooks/tournaments/useMatchQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatDateTime } from '../../utils/dates';

function getTimeRow({ completed_at: completedAt, scheduled_at: scheduledAt }) {
  if (completedAt) return { title: 'Finished', subtitle: formatDateTime(completedAt) };
  if (scheduledAt) return { title: 'Scheduled', subtitle: formatDateTime(scheduledAt) };
  return { title: 'No set time', subtitle: 'It starts once both players are ready' };
}

/** For the winner of `match`: where they play next in its tournament. */
function NextMatchSection({ match }) {
  const nextMatch = useUpcomingMatchesQuery().data?.find(
    (candidate) =>
      candidate.tournament_id === match.tournament_id &&
      candidate.round > match.round &&
      candidate.outcome === null,
  );
  if (!nextMatch) return null;

  return (
    <Section title="Your next match">
      <NextMatchCard match={nextMatch} />
    </Section>
  );
}

function DetailsSection({ match }) {
  const navigation = useNavigation();
  const openTournamentScreen = (name) =>
    navigation.navigate(name, { tournamentId: match.tournament_id }, { pop: true });

  return (
    <Section title="Details">
      <RowGroup>
        <ListRow icon="clock-outline" {...getTimeRow(match)} />
        <ListRow
          leading={<GameGlyph gameName={match.game_name} size={22} />}
          title={match.tournament_name}
          subtitle={`${match.game_name} · Rules and schedule`}
          onPress={() => openTournamentScreen('TournamentDetail')}
        />
        <ListRow
          icon="tournament"
          title="View bracket"
          onPress={() => openTournamentScreen('Bracket')}
        />
      </RowGroup>
    </Section>
  );
}

function MatchDetail({ match, query }) {
  const navigation = useNavigation();
  const { id: viewerId, role } = useCurrentUser();
  const [isDisputing, setIsDisputing] = useState(false);
  const isOrganizer = role === 'organizer';
  const isUnfinished = match.outcome === null && match.tournament_state === 'live';
  // The Organizer's panel already says when there are no lobby details.
  const hasLobbySection = isOrganizer ? Boolean(match.lobby_details) : match.lobby_details !== null;
  useTournamentSubscription(match.tournament_id);

  const reportButton = !isOrganizer && (
    <IconButton
      icon="flag-outline"
      label="Report this match"
      onPress={() => navigation.navigate('Report', { targetType: 'match', targetId: match.id })}
    />
  );
  const footer = match.can_report_score ? (
    <ScoreReportButton match={match} viewerId={viewerId} />
  ) : (
    match.dispute_deadline && (
      <DisputeButton deadline={match.dispute_deadline} onPress={() => setIsDisputing(true)} />
    )
  );

  return (
    <Screen
      header={<ScreenHeader title={`Match ${match.number}`} right={reportButton} />}
      footer={footer}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <Scoreboard match={match} />
      <MatchNotices match={match} viewerId={viewerId} isOrganizer={isOrganizer} />
      {match.can_report_score && <ScoreReportNotice match={match} viewerId={viewerId} />}
      {isOrganizer && <OrganizerMatchPanel match={match} />}
      {isUnfinished && hasLobbySection && <LobbySection details={match.lobby_details} />}
      {match.winner === viewerId && <NextMatchSection match={match} />}
      <DetailsSection match={match} />
      {isDisputing && <DisputeDialog matchId={match.id} onClose={() => setIsDisputing(false)} />}
    </Screen>
  );
}

export default function MatchDetailScreen({ route }) {
  const query = useMatchQuery(route.params.matchId);

  return (
    <QueryScreen title="Match" query={query} skeleton={<SkeletonCards count={2} height={180} />}>
      {(match) => <MatchDetail key={match.id} match={match} query={query} />}
    </QueryScreen>
  );
}

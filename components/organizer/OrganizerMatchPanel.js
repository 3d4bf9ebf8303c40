import { useNavigation } from '@react-navigation/native';

import { useSheetTarget } from '../../hooks/useSheetTarget';
import { hasBothPlayers, isPlayable } from '../../utils/matches';
import { ListRow, RowGroup, Section } from '../ui';
import { ForfeitSheet } from './ForfeitSheet';
import { MatchActionButtons } from './MatchActionButtons';
import { OpenDispute, ScoreReports } from './MatchEvidence';
import { ResultSheet } from './ResultSheet';

/** Everything that an Organizer can do to `match`, the body of GET /matches/{id}. */
export function OrganizerMatchPanel({ match }) {
  const navigation = useNavigation();
  const resultSheet = useSheetTarget();
  const forfeitSheet = useSheetTarget();
  if (match.tournament_state === 'cancelled') return null;

  return (
    <Section title="Organizer">
      <OpenDispute match={match} />
      {match.state !== 'done' && <ScoreReports match={match} />}
      <MatchActionButtons match={match} onEnterScore={resultSheet.open} />
      <RowGroup>
        {match.outcome === null && (
          <ListRow
            icon="clock-edit-outline"
            title="Time and lobby"
            subtitle={match.lobby_details ? 'Lobby details are shared' : 'No lobby details yet'}
            onPress={() => navigation.navigate('ScheduleMatch', { matchId: match.id })}
          />
        )}
        {isPlayable(match) && (
          <ListRow
            icon="flag-outline"
            title="Record a forfeit"
            subtitle="For a no-show or a dropout"
            onPress={() => forfeitSheet.open(match)}
          />
        )}
        {match.state === 'done' && hasBothPlayers(match) && (
          <ListRow
            icon="pencil-outline"
            title="Correct the result"
            subtitle="Change the score or order a replay"
            onPress={() => navigation.navigate('ResolveMatch', { matchId: match.id })}
          />
        )}
        <ListRow
          icon="account-cancel-outline"
          title="Entrants"
          subtitle="Disqualify a player"
          onPress={() =>
            navigation.navigate('TournamentEntrants', { tournamentId: match.tournament_id })
          }
        />
      </RowGroup>
      <ResultSheet sheet={resultSheet} />
      <ForfeitSheet sheet={forfeitSheet} />
    </Section>
  );
}

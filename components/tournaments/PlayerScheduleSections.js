import { StyleSheet, View } from 'react-native';

import { useUpcomingMatchesQuery } from '../../hooks/tournaments/useMatchQuery';
import { useTournamentActions } from '../../hooks/tournaments/useTournamentActions';
import { useTournamentsQuery } from '../../hooks/tournaments/useTournamentsQuery';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getPagedResults } from '../../hooks/usePagedQuery';
import { openScreen } from '../../navigation/navigationRef';
import { spacing } from '../../styles';
import { formatDateTime } from '../../utils/dates';
import { NextMatchCard } from '../matches/NextMatchCard';
import { Badge, Button, EmptyState, QueryView, RowGroup, Section, SkeletonCards } from '../ui';
import { TournamentRow } from './TournamentRow';

function RegistrationRow({ tournament }) {
  const { checkIn } = useTournamentActions(tournament);
  const isLargeText = useIsLargeText();
  const props = { tournament, subtitle: formatDateTime(tournament.starts_at) };

  if (tournament.can_check_in) {
    const button = (
      <Button
        compact
        variant="register"
        label="Check in"
        aria-label={`Check in: ${tournament.name}`}
        onPress={checkIn}
      />
    );
    if (!isLargeText) return <TournamentRow {...props} trailing={null} action={button} />;
    return (
      <>
        <TournamentRow {...props} />
        <View style={styles.buttonLine}>{button}</View>
      </>
    );
  }
  if (tournament.registration.status === 'checked_in') {
    return <TournamentRow {...props} badge={<Badge label="Checked in" tone="success" />} />;
  }
  return <TournamentRow {...props} />;
}

function NothingScheduled() {
  return (
    <EmptyState
      compact
      icon="tournament"
      title="No matches coming up"
      message="Enter a tournament to raise your Varsity Score and play in front of coaches."
      action={{
        label: 'Find a tournament',
        onPress: () => openScreen('Tournaments', { phase: 'upcoming' }),
      }}
    />
  );
}

/** The signed-in player's results that can still change, next matches and registrations. */
export function PlayerScheduleSections() {
  const matchesQuery = useUpcomingMatchesQuery();
  const registrationsQuery = useTournamentsQuery({ phase: 'upcoming', registered: true });
  const registrations = getPagedResults(registrationsQuery.data);
  const matches = matchesQuery.data?.filter((match) => match.outcome === null);
  const results = matchesQuery.data?.filter((match) => match.outcome !== null) ?? [];
  const matchCount = matches?.length;
  const hasOnlyOtherSections = matchCount === 0 && registrations.length + results.length > 0;

  return (
    <>
      {results.length > 0 && (
        <Section title="Your latest result">
          {results.map((match) => (
            <NextMatchCard key={match.id} match={match} />
          ))}
        </Section>
      )}
      {!hasOnlyOtherSections && (
        <Section title={matchCount > 1 ? 'Your next matches' : 'Your next match'}>
          <QueryView
            compact
            query={matchesQuery}
            skeleton={<SkeletonCards count={1} height={98} />}
          >
            {() =>
              matches.length === 0 ? (
                <QueryView compact query={registrationsQuery}>
                  {() => <NothingScheduled />}
                </QueryView>
              ) : (
                matches.map((match) => <NextMatchCard key={match.id} match={match} />)
              )
            }
          </QueryView>
        </Section>
      )}
      {registrations.length > 0 && (
        <Section title="Your tournaments">
          <QueryView compact query={registrationsQuery}>
            {() => (
              <RowGroup>
                {registrations.map((tournament) => (
                  <RegistrationRow key={tournament.id} tournament={tournament} />
                ))}
              </RowGroup>
            )}
          </QueryView>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttonLine: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

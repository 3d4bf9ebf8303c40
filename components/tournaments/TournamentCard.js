import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useTournamentActions } from '../../hooks/tournaments/useTournamentActions';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { formatCount, formatOrdinal } from '../../utils/numbers';
import { hasBracket, isUpcoming } from '../../utils/tournaments';
import { AppText, Button, Card, Icon, Row, Touchable } from '../ui';
import { CapacityBar, TournamentBanner, TournamentFacts } from './TournamentParts';

function describeViewerPart({
  registration,
  registered_count: playerCount,
  is_scouting: isScouting,
  state,
}) {
  if (registration?.final_place)
    return `You: ${formatOrdinal(registration.final_place)} of ${playerCount}`;
  if (state !== 'live') return null;
  if (registration?.seed) return `You're seed ${registration.seed}`;
  return isScouting ? 'Your school is scouting' : null;
}

function Turnout({ tournament }) {
  const champion = tournament.champion_gamer_tag;
  const players = formatCount(tournament.registered_count, 'player');
  const details = describeViewerPart(tournament) ?? (champion && players);

  return (
    <Row style={styles.summary}>
      <Icon name={champion ? 'trophy' : 'account-group'} color={champion ? 'gold' : 'dim'} />
      <View style={styles.turnoutText}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {champion ?? players}
        </AppText>
        {details && (
          <AppText variant="small" color="dim">
            {details}
          </AppText>
        )}
      </View>
    </Row>
  );
}

function getButtonProps(tournament, { register, checkIn, openBracket, openDetail }) {
  if (tournament.can_register) return { label: 'Register', variant: 'register', onPress: register };
  if (tournament.can_check_in) return { label: 'Check in', variant: 'register', onPress: checkIn };
  if (tournament.state === 'live') return { label: 'Bracket', onPress: openBracket };
  if (hasBracket(tournament)) {
    return { label: 'Bracket', variant: 'secondary', onPress: openBracket };
  }

  const selected = { variant: 'selected', icon: 'check', onPress: openDetail };
  if (isUpcoming(tournament) && tournament.registration) {
    const isCheckedIn = tournament.registration.status === 'checked_in';
    return { ...selected, label: isCheckedIn ? 'Checked in' : 'Registered' };
  }
  if (isUpcoming(tournament) && tournament.is_scouting) return { ...selected, label: 'Scouting' };
  return { label: 'Details', variant: 'secondary', onPress: openDetail };
}

export function TournamentCard({ tournament }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const params = { tournamentId: tournament.id };
  const openDetail = () => navigation.navigate('TournamentDetail', params);
  const openBracket = () => navigation.navigate('Bracket', params);
  const actions = useTournamentActions(tournament);
  const button = getButtonProps(tournament, { ...actions, openBracket, openDetail });

  return (
    <Card padded={false}>
      <Touchable onPress={openDetail}>
        <TournamentBanner tournament={tournament} />
        <View style={styles.facts}>
          <TournamentFacts tournament={tournament} />
        </View>
      </Touchable>
      <Row wrap gap="md" style={styles.footer}>
        {isUpcoming(tournament) ? (
          <CapacityBar tournament={tournament} style={styles.summary} />
        ) : (
          <Turnout tournament={tournament} />
        )}
        <Button
          key={tournament.id}
          compact
          aria-label={`${button.label}: ${tournament.name}`}
          style={isLargeText ? styles.fullWidthButton : styles.button}
          {...button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { padding: 14 },
  footer: { paddingHorizontal: 14, paddingBottom: spacing.md },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  turnoutText: { flex: 1 },
  button: { minWidth: 124 },
  fullWidthButton: { width: '100%' },
});

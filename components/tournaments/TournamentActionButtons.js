import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useTournamentActions } from '../../hooks/tournaments/useTournamentActions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { hasBracket, hasEnded, isUpcoming } from '../../utils/tournaments';
import { Button, Row } from '../ui';

function getPlayerButtons(tournament, actions) {
  const buttons = [
    tournament.can_withdraw && {
      label: 'Withdraw',
      variant: 'secondary',
      onPress: actions.withdraw,
    },
    tournament.can_check_in && { label: 'Check in', variant: 'register', onPress: actions.checkIn },
    tournament.can_register && {
      label: 'Register',
      variant: 'register',
      onPress: actions.register,
    },
  ].filter(Boolean);
  if (buttons.length > 0 || !isUpcoming(tournament) || tournament.registration) return buttons;

  // An open tournament refuses only an entrant whom an Organizer has removed.
  const label = tournament.state === 'open' ? 'Removed by an organizer' : 'Registration closed';
  return [{ label, variant: 'secondary', disabled: true }];
}

function getRecruiterButtons(tournament, actions, recruiter) {
  if (hasEnded(tournament)) return [];
  if (recruiter.status !== 'verified') {
    return [{ label: 'Scout once verified', variant: 'secondary', disabled: true }];
  }
  const onPress = actions.toggleScouting;
  if (tournament.is_scouting) return [{ label: 'Stop scouting', variant: 'secondary', onPress }];
  const variant = hasBracket(tournament) ? 'secondary' : 'primary';
  return [{ label: 'Start scouting', icon: 'binoculars', variant, onPress }];
}

/** Button props for what the viewer can do with `tournament`. The main action is last. */
export function useTournamentButtons(tournament) {
  const navigation = useNavigation();
  const { role, recruiter } = useCurrentUser();
  const actions = useTournamentActions(tournament);
  const openTournamentScreen = (name) => navigation.navigate(name, { tournamentId: tournament.id });

  const buttons = [];
  if (role === 'player') buttons.push(...getPlayerButtons(tournament, actions));
  if (role === 'recruiter') buttons.push(...getRecruiterButtons(tournament, actions, recruiter));
  if (role === 'organizer') {
    const variant = hasBracket(tournament) ? 'secondary' : 'primary';
    const onPress = () => openTournamentScreen('ManageTournament');
    buttons.push({ label: 'Manage', icon: 'cog', variant, onPress });
  }
  if (hasBracket(tournament)) {
    buttons.push({
      label: 'Bracket',
      icon: 'tournament',
      onPress: () => openTournamentScreen('Bracket'),
    });
  }
  return buttons;
}

export function ButtonRow({ buttons }) {
  return (
    <Row wrap>
      {buttons.map((button) => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

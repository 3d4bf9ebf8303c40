import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';

import { ReasonRow } from '../../components/forms';
import { Screen } from '../../components/layout';
import { MatchDayCard } from '../../components/organizer/MatchDayCard';
import { TournamentSummaryCard } from '../../components/organizer/TournamentSummaryCard';
import { Button, ListRow, Notice, QueryView, RowGroup, SkeletonCards } from '../../components/ui';
import {
  useOrganizerAction,
  useOrganizerMutation,
} from '../../hooks/organizer/useOrganizerMutation';
import { useTournamentSubscription } from '../../hooks/realtime/useTournamentSubscription';
import { useTournamentQuery } from '../../hooks/tournaments/useTournamentQuery';
import { useConfirm } from '../../hooks/useConfirm';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { cancelTournament, closeRegistration } from '../../services/api/organizerTournaments';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { hasBracket, hasEnded } from '../../utils/tournaments';

const CANCELLATION_PRESETS = [
  { label: 'Too few players', reason: 'Not enough players entered.' },
  { label: 'Game outage', reason: "The game's servers are down." },
];

function getStatusNotice(tournament) {
  const checkInText = isPast(tournament.check_in_opens)
    ? 'Check-in is open.'
    : `Check-in opens: ${formatDateTime(tournament.check_in_opens)}.`;
  return {
    draft: {
      icon: 'eye-off-outline',
      title: 'Only organizers can see this',
      message: `Registration opens: ${formatDateTime(tournament.reg_opens)}.`,
    },
    open: {
      icon: 'account-plus-outline',
      title: 'Players are registering',
      message: `Closes: ${formatDateTime(tournament.reg_closes)}, or when full. ${checkInText}`,
    },
    closed: {
      tone: 'warning',
      icon: 'tournament',
      title: 'Seed the bracket to start',
      message: `Registration has closed. ${checkInText}`,
    },
    complete: {
      tone: 'success',
      icon: 'trophy',
      title: `${tournament.champion_gamer_tag ?? 'Nobody'} won the final`,
      message: 'You can still correct a result from the bracket.',
    },
    cancelled: { tone: 'neutral', title: 'Cancelled', message: tournament.cancellation_reason },
  }[tournament.state];
}

function NextStepButton({ tournament }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const sendClose = useOrganizerAction(closeRegistration);
  const createOpener = (name) => () => navigation.navigate(name, { tournamentId: tournament.id });

  async function confirmClose() {
    const isConfirmed = await confirm({
      title: 'Close registration now?',
      message: `${formatCount(tournament.registered_count, 'player')} entered. Nobody else can register or withdraw.`,
      confirmLabel: 'Close now',
    });
    if (isConfirmed) await sendClose(tournament.id, 'Registration closed');
  }

  const props = {
    draft: { label: 'Edit draft', icon: 'pencil', onPress: createOpener('EditTournament') },
    open: { label: 'Close registration', icon: 'lock-outline', onPress: confirmClose },
    closed: { label: 'Seed bracket', icon: 'tournament', onPress: createOpener('SeedTournament') },
    live: {
      label: 'Open match queue',
      icon: 'format-list-checks',
      onPress: createOpener('MatchQueue'),
    },
  }[tournament.state];
  return <Button {...props} />;
}

function CancelRow({ tournament }) {
  const sendCancellation = useOrganizerMutation(cancelTournament);

  return (
    <RowGroup>
      <ReasonRow
        icon="cancel"
        label="Cancel tournament"
        title={`Cancel ${tournament.name}?`}
        message="This can't be undone. Players keep their match points, and no awards are paid. Everyone sees your reason."
        presets={CANCELLATION_PRESETS}
        submitLabel="Yes, cancel it"
        cancelLabel="Keep tournament"
        successMessage="Tournament cancelled"
        onSubmit={(reason) => sendCancellation({ tournamentId: tournament.id, reason })}
      />
    </RowGroup>
  );
}

function TournamentControls({ tournament }) {
  const navigation = useNavigation();
  const notice = getStatusNotice(tournament);
  const createOpener = (name) => () => navigation.navigate(name, { tournamentId: tournament.id });
  useTournamentSubscription(tournament.id);

  return (
    <>
      <TournamentSummaryCard tournament={tournament} />
      {notice && <Notice {...notice} />}
      {tournament.state === 'live' && <MatchDayCard tournamentId={tournament.id} />}
      <RowGroup>
        {hasBracket(tournament) && (
          <ListRow icon="tournament" title="Bracket" onPress={createOpener('Bracket')} />
        )}
        <ListRow
          icon="account-multiple-outline"
          title="Entrants"
          value={tournament.registered_count}
          onPress={createOpener('TournamentEntrants')}
        />
        {!hasEnded(tournament) && (
          <ListRow
            icon="pencil-outline"
            title="Edit details"
            onPress={createOpener('EditTournament')}
          />
        )}
        <ListRow
          icon="eye-outline"
          title="Tournament page"
          onPress={createOpener('TournamentDetail')}
        />
      </RowGroup>
      {!hasEnded(tournament) && <CancelRow tournament={tournament} />}
    </>
  );
}

export default function ManageTournamentScreen({ route }) {
  const query = useTournamentQuery(route.params.tournamentId);
  const refetchActiveQueries = useRefetchActiveQueries();
  const hasNextStep = query.data && !hasEnded(query.data);

  return (
    <Screen
      title="Manage tournament"
      onRefresh={refetchActiveQueries}
      updatedAt={query.dataUpdatedAt}
      footer={hasNextStep && <NextStepButton tournament={query.data} />}
    >
      <QueryView query={query} skeleton={<SkeletonCards height={190} />}>
        {(tournament) => <TournamentControls tournament={tournament} />}
      </QueryView>
    </Screen>
  );
}

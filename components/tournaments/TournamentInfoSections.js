import { isPast } from 'date-fns/isPast';

import { formatDateTime } from '../../utils/dates';
import { formatSignedNumber } from '../../utils/numbers';
import { hasBracket } from '../../utils/tournaments';
import { AppText, Card, ListRow, RowGroup, Section, StatColumns } from '../ui';

const MATCH_AWARDS = [
  { label: 'Match win', reason: 'match_win', color: 'success' },
  { label: 'Match loss', reason: 'match_loss', color: 'error' },
];
const PLACEMENT_AWARDS = [
  { label: 'Champion', reason: 'tournament_win', color: 'gold' },
  { label: 'Runner-up', reason: 'runner_up', color: 'silver' },
  { label: 'Semifinal', reason: 'semifinal', color: 'bronze' },
];

export function ScheduleSection({ tournament }) {
  const { state, reg_opens, reg_closes, check_in_opens, starts_at } = tournament;
  const isSeeded = hasBracket(tournament);
  const steps = [
    { title: 'Registration opens', time: reg_opens, isDone: state !== 'draft' },
    { title: 'Registration closes', time: reg_closes, isDone: state === 'closed' || isSeeded },
    { title: 'Check-in opens', time: check_in_opens, isDone: isSeeded || isPast(check_in_opens) },
    { title: 'First matches', time: starts_at, isDone: isSeeded },
  ].sort((first, second) => new Date(first.time) - new Date(second.time));

  return (
    <Section title="Schedule">
      <RowGroup>
        {steps.map(({ title, time, isDone }) => (
          <ListRow
            key={title}
            icon={isDone ? 'check-circle' : 'circle-outline'}
            iconColor={isDone ? 'success' : 'dim'}
            title={title}
            subtitle={formatDateTime(time)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function RulesSection({ rules }) {
  return (
    <Section title="Rules">
      <Card>
        {rules !== '' && <AppText>{rules}</AppText>}
        <AppText variant="caption" color="muted">
          One against one, single elimination. Seeds follow Varsity Score. You can dispute a result
          for 15 minutes after it is posted.
        </AppText>
      </Card>
    </Section>
  );
}

export function PointsSection({ pointsByReason }) {
  const buildStat = ({ reason, ...stat }) => ({
    ...stat,
    value: formatSignedNumber(pointsByReason[reason]),
  });

  return (
    <Section title="Varsity Score at stake">
      <RowGroup padded>
        <StatColumns stats={PLACEMENT_AWARDS.map(buildStat)} />
        <StatColumns stats={MATCH_AWARDS.map(buildStat)} />
      </RowGroup>
    </Section>
  );
}

import { isPast } from 'date-fns/isPast';

import { formatDateTime } from '../../utils/dates';
import { hasBracket } from '../../utils/tournaments';
import { AppText, Card, ListRow, RowGroup, Section, StatColumns } from '../ui';

const MATCH_POINTS = [
  { label: 'Match win', value: '+20', color: 'success' },
  { label: 'Match loss', value: '−5', color: 'error' },
];
const PLACEMENT_POINTS = [
  { label: 'Champion', value: '+100', color: 'gold' },
  { label: 'Runner-up', value: '+50', color: 'silver' },
  { label: 'Semifinal', value: '+25', color: 'bronze' },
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

export function PointsSection() {
  return (
    <Section title="Varsity Score at stake">
      <RowGroup padded>
        <StatColumns stats={PLACEMENT_POINTS} />
        <StatColumns stats={MATCH_POINTS} />
      </RowGroup>
    </Section>
  );
}

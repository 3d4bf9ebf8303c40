import { formatNumber } from '../../utils/numbers';
import { Avatar, Card, Icon, ListRow } from '../ui';

function getStatus(entrant) {
  if (entrant.is_disqualified) return { label: 'Disqualified', icon: 'cancel', color: 'error' };
  const isAwaitingSeed = entrant.seed === null && entrant.status === 'checked_in';
  return isAwaitingSeed ? { label: 'Checked in', icon: 'check-circle', color: 'success' } : null;
}

export function EntrantRow({ entrant, onPress }) {
  const status = getStatus(entrant);
  const details = [
    status?.label,
    entrant.seed !== null && `Seed ${entrant.seed}`,
    entrant.varsity_score !== null && `Score ${formatNumber(entrant.varsity_score)}`,
  ];

  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={entrant.gamer_tag} />}
        title={entrant.gamer_tag}
        titleLineCount={1}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={status ? <Icon name={status.icon} size={22} color={status.color} /> : undefined}
        onPress={onPress}
      />
    </Card>
  );
}

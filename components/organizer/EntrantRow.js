import { formatNumber } from '../../utils/numbers';
import { Avatar, Badge, Card, ListRow } from '../ui';

function getBadge(entrant) {
  if (entrant.is_disqualified) return { label: 'Disqualified', tone: 'danger' };
  const isAwaitingSeed = entrant.seed === null && entrant.status === 'checked_in';
  return isAwaitingSeed ? { label: 'Checked in', tone: 'success', icon: 'check' } : null;
}

export function EntrantRow({ entrant, onPress }) {
  const badge = getBadge(entrant);
  const details = [
    entrant.seed !== null && `Seed ${entrant.seed}`,
    entrant.varsity_score !== null && `Score ${formatNumber(entrant.varsity_score)}`,
  ];

  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={entrant.gamer_tag} />}
        title={entrant.gamer_tag}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={badge ? <Badge {...badge} /> : undefined}
        onPress={onPress}
      />
    </Card>
  );
}

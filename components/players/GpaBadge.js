import { formatGpa, getGpaStatus } from '../../utils/players';
import { Badge } from '../ui';

export function GpaBadge({ player }) {
  if (player.gpa === null) return null;

  return (
    <Badge
      label={`${formatGpa(player.gpa)} ${getGpaStatus(player)}`}
      aria-label={`GPA ${formatGpa(player.gpa)}, ${getGpaStatus(player)}`}
      role="img"
      tone={player.gpa_verified ? 'success' : 'neutral'}
      icon={player.gpa_verified ? 'check-decagram' : undefined}
    />
  );
}

import { formatRole } from '../../utils/accounts';
import { Badge } from '../ui';

const BADGE_PROPS_BY_RECRUITER_STATUS = {
  pending: { label: 'Pending', tone: 'warning' },
  verified: { label: 'Verified', tone: 'info', icon: 'check-decagram' },
  rejected: { label: 'Not verified', tone: 'neutral' },
};

export function AccountStatusBadge({ user }) {
  if (user.status === 'suspended') return <Badge label="Suspended" tone="danger" icon="cancel" />;
  if (user.recruiter) return <Badge {...BADGE_PROPS_BY_RECRUITER_STATUS[user.recruiter.status]} />;
  return <Badge label={formatRole(user.role)} />;
}

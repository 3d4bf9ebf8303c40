import { Screen } from '../../components/layout';
import { AccountStatusBadge } from '../../components/moderation/AccountStatusBadge';
import { UserActions } from '../../components/moderation/UserActions';
import { AccountCard } from '../../components/settings/AccountCard';
import {
  AppText,
  ListRow,
  Notice,
  QueryView,
  Row,
  RowGroup,
  SkeletonCards,
} from '../../components/ui';
import { useUserQuery } from '../../hooks/moderation/useModerationQueries';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

export default function UserDetailScreen({ navigation, route }) {
  const { userId } = route.params;
  const query = useUserQuery(userId);

  return (
    <Screen title="Account" onRefresh={query.refetch} updatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {(user) => (
          <>
            <AccountCard user={user}>
              <Row wrap spread>
                <AccountStatusBadge user={user} />
                <AppText variant="caption" color="muted">
                  Joined {formatDate(user.created_at)}
                </AppText>
              </Row>
            </AccountCard>
            {user.status === 'suspended' && (
              <Notice
                tone="danger"
                title="Reason for suspension"
                message={user.suspension_reason}
              />
            )}
            <RowGroup>
              {user.player && user.status === 'active' && (
                <ListRow
                  icon="account"
                  title="Player profile"
                  onPress={() => navigation.push('PlayerProfile', { playerId: userId })}
                />
              )}
              {user.recruiter && (
                <ListRow
                  icon="school"
                  title="School page"
                  onPress={() =>
                    navigation.push('SchoolProfile', { schoolId: user.recruiter.school.id })
                  }
                />
              )}
              <ListRow
                icon="flag"
                title="Reports about them"
                value={formatNumber(user.report_count)}
                onPress={() => navigation.push('Reports', { userId })}
              />
              <ListRow
                icon="history"
                title="Past organizer actions"
                onPress={() => navigation.push('AuditLog', { userId })}
              />
            </RowGroup>
            {user.role !== 'organizer' && <UserActions user={user} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

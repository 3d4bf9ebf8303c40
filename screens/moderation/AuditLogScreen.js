import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout';
import { AppText, Card, EmptyState, IconTile, PagedList } from '../../components/ui';
import { useAuditLogQuery } from '../../hooks/moderation/useModerationQueries';
import { spacing } from '../../styles';
import { formatDateTime } from '../../utils/dates';

// An entry's action is "<target type>.<verb>".
const ICON_PROPS_BY_TARGET_TYPE = {
  game: { icon: 'gamepad-variant', tone: 'accent' },
  match: { icon: 'sword-cross', tone: 'accent' },
  player: { icon: 'account-check', tone: 'success' },
  recruiter: { icon: 'shield-account', tone: 'info' },
  report: { icon: 'flag', tone: 'warning' },
  school: { icon: 'school', tone: 'info' },
  user: { icon: 'account-cancel', tone: 'danger' },
};
const DEFAULT_ICON_PROPS = { icon: 'tournament', tone: 'accent' };

function AuditLogCard({ entry }) {
  const [targetType] = entry.action.split('.');

  return (
    <Card style={styles.card}>
      <IconTile {...(ICON_PROPS_BY_TARGET_TYPE[targetType] ?? DEFAULT_ICON_PROPS)} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{entry.summary}</AppText>
        {entry.subject_user && (
          <AppText variant="label" color="accent">
            {entry.subject_user.name}
          </AppText>
        )}
        {Boolean(entry.note) && (
          <AppText variant="caption" color="muted">
            “{entry.note}”
          </AppText>
        )}
        <AppText variant="small" color="dim">
          {formatDateTime(entry.created_at)}
        </AppText>
        <AppText variant="small" color="dim" numberOfLines={1}>
          By {entry.organizer.name}
        </AppText>
      </View>
    </Card>
  );
}

/** Every Organizer action, or with the `userId` param those that concern that user. */
export default function AuditLogScreen({ route }) {
  const query = useAuditLogQuery({ subject_user_id: route.params?.userId });

  return (
    <Screen title="Audit log" scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="history"
            title="No actions yet"
            message="Approvals, results and moderation are recorded here as organizers make them."
          />
        }
        renderItem={({ item }) => <AuditLogCard entry={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: spacing.xxs },
});

import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader } from '../../components/layout';
import {
  AppText,
  Badge,
  Card,
  EmptyState,
  IconButton,
  IconTile,
  PagedList,
  Row,
} from '../../components/ui';
import { useNotificationList } from '../../hooks/notifications/useNotifications';
import { useOpenPath } from '../../hooks/useOpenPath';
import { spacing } from '../../styles';
import { formatTimeAgo } from '../../utils/dates';

const ICON_PROPS_BY_KIND = {
  account: { icon: 'shield-account', tone: 'info' },
  tournament: { icon: 'tournament', tone: 'warning' },
  match: { icon: 'sword-cross', tone: 'accent' },
  clip: { icon: 'movie-open-play', tone: 'accent' },
  saved_search: { icon: 'account-search', tone: 'accent' },
};

function NotificationCard({ notification }) {
  const openPath = useOpenPath();
  const { kind, title, body, path } = notification;
  const isNew = !notification.read_at;

  return (
    <Card
      tone={isNew ? 'accent' : undefined}
      onPress={path ? () => openPath(path) : undefined}
      style={styles.card}
    >
      <IconTile {...ICON_PROPS_BY_KIND[kind]} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(body) && (
          <AppText variant="caption" color="muted">
            {body}
          </AppText>
        )}
        <Row spread>
          <AppText variant="small" color="dim">
            {formatTimeAgo(notification.created_at)}
          </AppText>
          {isNew && <Badge label="New" tone="accent" />}
        </Row>
      </View>
    </Card>
  );
}

export default function NotificationsScreen({ navigation }) {
  const query = useNotificationList();
  const openSettings = () => navigation.navigate('NotificationSettings');

  return (
    <Screen
      scroll={false}
      updatedAt={query.dataUpdatedAt}
      header={
        <ScreenHeader
          title="Notifications"
          right={<IconButton icon="tune" label="Notification settings" onPress={openSettings} />}
        />
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="bell-check"
            title="You're all caught up"
            message="Updates about your account and what you follow will show here."
            action={{ label: 'Choose what you get', onPress: openSettings }}
          />
        }
        renderItem={({ item }) => <NotificationCard notification={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: spacing.xxs },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { BAR_MAX_FONT_SCALE, colors, gradients, radii, sizes, spacing } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { AppText, Gradient, Icon, IconButton, Row, Touchable, Wordmark } from '../ui';
import { AccountMenu } from './AccountMenu';

function ScorePill({ score }) {
  const navigation = useNavigation();
  const text = formatNumber(score);

  return (
    <Touchable
      aria-label={`Varsity Score ${text}`}
      onPress={() => navigation.navigate('ScoreHistory')}
      style={styles.pillTarget}
    >
      <Row gap="xs" style={styles.pill}>
        <Icon name="star-four-points" size={14} color="gold" />
        <AppText variant="bodyStrong" color="gold" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {text}
        </AppText>
      </Row>
    </Touchable>
  );
}

function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && <View style={styles.dot} />}
    </IconButton>
  );
}

/** The header of every tab. */
export function AppHeader() {
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();

  return (
    <Gradient
      vertical
      colors={gradients.header}
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      <View style={styles.brand}>
        <Wordmark />
      </View>
      {user.player && <ScorePill score={user.player.varsity_score} />}
      <NotificationBell />
      <AccountMenu user={user} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  brand: { flex: 1, alignItems: 'flex-start' },
  pillTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 30,
    paddingHorizontal: 10,
    backgroundColor: colors.border,
    borderRadius: radii.chip,
  },
  dot: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: 9,
    height: 9,
    backgroundColor: colors.danger,
    borderRadius: radii.round,
  },
});

import { StyleSheet, View } from 'react-native';

import { gradients, spacing } from '../../styles';
import { AppText, Gradient, Icon, Row } from '../ui';

/**
 * The `hero` of a profile's Screen. Give its ScreenHeader `backgroundColor={gradient[0]}`, so that the
 * two read as one surface.
 */
export function ProfileHeader({
  gradient = gradients.playerHeader,
  avatar,
  title,
  verified = false,
  tagline,
  subtitle,
  children,
}) {
  return (
    <Gradient vertical colors={gradient} style={styles.header}>
      {avatar}
      <View style={styles.text}>
        <Row gap="xs">
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {verified && <Icon name="check-decagram" color="teal" label="Verified" />}
        </Row>
        {Boolean(tagline) && (
          <AppText variant="bodyStrong" color="accent">
            {tagline}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1 },
  title: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { gradients, spacing } from '../../styles';
import { AppText, Gradient, Icon, Row } from '../ui';

// Longer texts take smaller type, to fit beside the avatar on a narrow phone.
const MAX_SHORT_TEXT_LENGTH = 18;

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
  const isLargeText = useIsLargeText();
  const isLong = (text) => text.length > MAX_SHORT_TEXT_LENGTH;

  return (
    <Gradient vertical colors={gradient} style={[styles.header, !isLargeText && styles.inline]}>
      {avatar}
      <View style={!isLargeText && styles.text}>
        <Row gap="xs">
          <AppText
            role="heading"
            variant={isLong(title) ? 'heading' : 'title'}
            style={styles.title}
          >
            {title}
          </AppText>
          {verified && <Icon name="check-decagram" color="teal" label="Verified" />}
        </Row>
        {Boolean(tagline) && (
          <AppText variant={isLong(tagline) ? 'label' : 'bodyStrong'} color="accent">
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
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  inline: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, alignSelf: 'center' },
  title: { flexShrink: 1 },
});

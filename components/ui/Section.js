import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { AppText } from './AppText';
import { Row } from './Row';
import { TextLink } from './TextLink';

/** `action` holds TextLink's props: `{ label, onPress, icon }`. */
export function SectionHeading({ title, action }) {
  return (
    <Row spread wrap style={styles.heading}>
      <AppText role="heading" variant="overline" color="teal" style={styles.title}>
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </Row>
  );
}

export function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <SectionHeading title={title} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { marginTop: spacing.xs, marginBottom: spacing.xxs },
  title: { flexShrink: 1 },
});

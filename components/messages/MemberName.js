import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '../ui';

/** The other person's name on one line, with the mark of a verified recruiter. */
export function MemberName({ member, ...textProps }) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <AppText
        variant="bodyStrong"
        color={member.is_deleted ? 'dim' : 'text'}
        numberOfLines={1}
        style={styles.shrink}
        {...textProps}
      >
        {member.display_name}
      </AppText>
      {member.recruiter && <Icon name="check-decagram" size={16} color="teal" label="Verified" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Row } from '../ui';

function getSafetyText(member) {
  if (member.recruiter) {
    return 'FirstPick verified this recruiter. You can block or report at any time.';
  }
  if (member.role === 'player') {
    return 'Most players are minors. Keep messages about recruiting, and keep them in FirstPick.';
  }
  return 'You can block or report at any time.';
}

export function SafetyNote({ member }) {
  if (member.is_deleted) return null;

  return (
    <Card>
      <Row gap="md">
        <Icon name="shield-check" size={22} color="teal" />
        <AppText variant="caption" color="muted" style={styles.text}>
          {getSafetyText(member)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '../../utils/dates';
import { AppText, Avatar, Icon, Row } from '../ui';

export function ApplicationHeading({ name, subtitle, submittedAt, square }) {
  return (
    <Row gap="md">
      <Avatar name={name} size={44} square={square} />
      <View style={styles.fill}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="caption" color="dim">
          {subtitle} · {formatTimeAgo(submittedAt)}
        </AppText>
      </View>
    </Row>
  );
}

export function ApplicationDetail({ icon, text, caption }) {
  return (
    <Row gap="md">
      <Icon name={icon} color="dim" />
      <View style={styles.fill}>
        <AppText selectable>{text}</AppText>
        {Boolean(caption) && (
          <AppText selectable variant="caption" color="dim">
            {caption}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

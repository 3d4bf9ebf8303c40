import { StyleSheet } from 'react-native';

import { artOverlays, spacing } from '../../styles';
import { AppText, Card, Column, Gradient, Icon, Row } from '../ui';

export function RoleCard({ title, description, icon, gradient, benefits, onPress }) {
  return (
    <Card padded={false} aria-label={`${title}. ${description}`} onPress={onPress}>
      <Gradient colors={gradient} style={styles.banner}>
        <Icon name={icon} size={120} color={artOverlays.glyph} style={styles.glyph} />
        <AppText variant="title">{title}</AppText>
        <AppText variant="label">{description}</AppText>
      </Gradient>
      <Row style={styles.body}>
        <Column gap="sm" style={styles.fill}>
          {benefits.map((benefit) => (
            <Row key={benefit}>
              <Icon name="check" size={16} color="teal" />
              <AppText variant="caption" color="muted" style={styles.fill}>
                {benefit}
              </AppText>
            </Row>
          ))}
        </Column>
        <Icon name="arrow-right-circle" size={30} color="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 104, justifyContent: 'flex-end', padding: spacing.lg, overflow: 'hidden' },
  glyph: { position: 'absolute', top: -spacing.md, right: spacing.xs },
  body: { padding: spacing.lg },
  fill: { flex: 1 },
});

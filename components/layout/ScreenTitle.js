import { StyleSheet } from 'react-native';

import { AppText, Column, Row } from '../ui';

/** The large title at the top of a tab or a step. `right` holds a caption or a TextLink. */
export function ScreenTitle({ title, subtitle, right }) {
  return (
    <Column gap="xs">
      <Row spread wrap>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {right}
      </Row>
      {Boolean(subtitle) && <AppText color="muted">{subtitle}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});

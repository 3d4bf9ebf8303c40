import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row } from '../ui';

/** Puts a label above a control, and its error (or else its hint) and a counter below it. */
export function Field({ label, optional = false, hint, error, counter, style, children }) {
  return (
    <Column gap="xs" style={style}>
      {Boolean(label) && (
        <Row spread style={styles.labelRow}>
          <AppText variant="label" color="muted" style={styles.fill}>
            {label}
          </AppText>
          {optional && (
            <AppText variant="small" color="dim">
              Optional
            </AppText>
          )}
        </Row>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <Row gap="xs" style={styles.footer}>
          {Boolean(error) && <Icon name="alert-circle" size={16} color="error" />}
          <AppText
            role={error ? 'alert' : undefined}
            accessibilityLiveRegion="polite"
            variant="caption"
            color={error ? 'error' : 'dim'}
            style={styles.fill}
          >
            {error || hint}
          </AppText>
          {counter}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: { marginBottom: 2 },
  footer: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { LegalLinks } from '../auth/LegalLinks';
import { CheckboxField } from '../forms';
import { Card } from '../ui';

/** Edits the field `accepts_terms`. */
export function TermsField({ control }) {
  return (
    <Card>
      <CheckboxField
        control={control}
        name="accepts_terms"
        label="I accept the terms and community rules, and I've read the privacy policy."
        rules={{ required: 'Accept the terms and community rules to continue.' }}
      />
      <LegalLinks style={styles.links} />
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { paddingVertical: spacing.xs },
});

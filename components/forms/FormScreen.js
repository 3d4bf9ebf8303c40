import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { spacing } from '../../styles';
import { ActionBar, Screen } from '../layout';
import { AppText, Button } from '../ui';
import { FormError } from './FormError';

/**
 * A whole form: header, scrolling fields, and a submit button pinned above the keyboard.
 *
 * `onSubmit(values)` returns a promise. Its rejection is shown in the form, and it may navigate away
 * without the discard prompt. `footer` goes below the button. Other props go to Screen.
 */
export function FormScreen({
  form,
  onSubmit,
  submitLabel = 'Save',
  submitVariant,
  submitDisabled,
  confirmDiscard = true,
  footer,
  children,
  ...screenProps
}) {
  const { isDirty, isSubmitting, isSubmitted, errors } = useFormState({ control: form.control });
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const bottomInset = useBottomInset();
  const submit = useFormSubmit(form, onSubmit);
  const hasSeveralFields = Object.keys(form.getValues()).length > 1;
  const hasFieldErrors = isSubmitted && Object.keys(errors).some((name) => name !== 'root');
  useDiscardGuard(confirmDiscard && isDirty && !isSubmitting);

  return (
    <Screen scroll={false} {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + spacing.lg}
        extraKeyboardSpace={-bottomInset}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ActionBar onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}>
          <FormError control={form.control} />
          {hasFieldErrors && hasSeveralFields && (
            <AppText variant="caption" color="error" align="center">
              Check the marked fields above.
            </AppText>
          )}
          <Button
            label={submitLabel}
            variant={submitVariant}
            disabled={submitDisabled}
            loading={isSubmitting}
            onPress={submit}
          />
          {footer}
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
});

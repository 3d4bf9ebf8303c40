import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, colors, inputTypography } from '../../styles';
import { CODE_LENGTH, extractCode } from '../../utils/signInCode';
import { Field } from '../forms';
import { AppText, InputFrame, Row } from '../ui';

const INCOMPLETE_MESSAGE = 'Enter the 6-digit code from the email.';
const RULES = {
  required: INCOMPLETE_MESSAGE,
  minLength: { value: CODE_LENGTH, message: INCOMPLETE_MESSAGE },
};

/** One input drawn as six cells, so that paste and autofill work. It edits the field `code`. */
export function CodeField({ control, onComplete }) {
  const {
    field: { ref, value: code, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name: 'code', rules: RULES });
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  function handleChangeText(text) {
    const nextCode = extractCode(text, code);
    if (nextCode === code) return;
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH) onComplete();
  }

  return (
    <Field label="Code" error={error?.message}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <InputFrame
              key={index}
              focused={isFocused && index === activeIndex}
              invalid={invalid}
              style={styles.cell}
            >
              <AppText variant="title" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {code[index]}
              </AppText>
            </InputFrame>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label="Code"
          aria-invalid={invalid}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...inputTypography, color: colors.transparent, opacity: 0.02 },
});

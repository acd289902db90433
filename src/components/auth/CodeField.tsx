import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, FieldError } from '@/components/ui';
import { EMAILED_CODE_LENGTH, parseCodeInput } from '@/domain/accountForms';
import { radii, spacing, useTheme } from '@/theme';

const LABEL = '6-digit code';

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Called when an edit produces a whole code. */
  onComplete: () => void;
}

/** Six digit cells under one real input, so that paste and autofill deliver the whole code. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values>): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value: code, onChange: setCode } = field;
  const error = fieldState.error?.message;
  const activeIndex = isFocused ? Math.min(code.length, EMAILED_CODE_LENGTH - 1) : null;

  function handleChangeText(text: string): void {
    const nextCode = parseCodeInput(text, code);
    setCode(nextCode);
    if (nextCode !== code && nextCode.length === EMAILED_CODE_LENGTH) onComplete();
  }

  function getBorderColor(index: number): string {
    if (error) return colors.error;
    return index === activeIndex ? colors.primary : colors.border;
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textHeading">
        {LABEL}
      </AppText>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: EMAILED_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.4}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={registerInput}
          aria-label={LABEL}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.input,
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less, and Safari zooms in below 16.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    // The active cell shows the focus, so the browser's outline is removed.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { useState, type Ref, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { countCodePoints } from '@/domain/text';
import { radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FramedInput } from './FramedInput';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'secureTextEntry' | 'maxLength'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter of code points. Input past the limit is kept, for validation to reject. */
  characterLimit?: number;
  isPassword?: boolean;
  icon?: IconName;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  isPassword = false,
  icon,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCodePoints(inputProps.value ?? '');

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textHeading">
          {label}
        </AppText>
      )}
      <FramedInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        // The keyboard stays open while the focus moves to the next field.
        submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
        maxFontSizeMultiplier={2}
        secureTextEntry={isPassword && !isRevealed}
        {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        blurredBorderColor={error ? 'error' : 'border'}
        focusedBorderColor={error ? 'error' : 'primary'}
        leading={icon && <Icon name={icon} size={20} style={styles.icon} />}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide password' : 'Show password'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        frameStyle={styles.frame}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {(Boolean(error ?? hint) || characterLimit !== undefined) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="caption" color="textSecondary">
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit !== undefined && (
            <AppText
              variant="caption"
              color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            >
              {`${characterCount}/${characterLimit}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { borderWidth: 2, borderRadius: radii.input },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: { minHeight: 46, paddingHorizontal: 14, paddingVertical: spacing.sm },
  multiline: {
    minHeight: 104,
    paddingTop: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
    // Makes a browser's text area grow with its text, as the native input does.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});

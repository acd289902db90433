import { useState, type Ref, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { countCodePoints } from '@/domain/text';
import { radii, spacing, typography, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';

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
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCodePoints(inputProps.value ?? '');
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error ? colors.error : validBorderColor;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textHeading">
          {label}
        </AppText>
      )}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon name={icon} size={20} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          // The keyboard stays up while the focus moves to the next field.
          submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
            style,
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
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

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
      <AppText role="alert" aria-live="polite" variant="label" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderRadius: radii.input },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    // The frame's border shows focus in place of the browser's outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingTop: spacing.md, lineHeight: 22, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 1 },
});

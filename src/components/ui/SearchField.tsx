import { useState, type Ref, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radii, spacing, typography, useTheme } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Draws a border, for use on a surface or the background and not in the header. */
  isOutlined?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  isOutlined = false,
  onFocus,
  onBlur,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const blurredBorderColor = isOutlined ? colors.border : colors.surface;
  const borderColor = isFocused ? colors.primary : blurredBorderColor;

  return (
    <View style={[styles.pill, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="magnify" size={21} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    // The pill's border shows focus in place of the browser's outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { typography, useTheme, type ColorName } from '@/theme';

interface FramedInputProps extends TextInputProps {
  blurredBorderColor: ColorName;
  focusedBorderColor: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The base of every text input: theme colours, and a frame whose border shows the focus. */
export function FramedInput({
  blurredBorderColor,
  focusedBorderColor,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[isFocused ? focusedBorderColor : blurredBorderColor];

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }, frameStyle]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.textPrimary }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    // Removes the browser's focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

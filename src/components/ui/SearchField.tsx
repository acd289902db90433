import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { layout, radii, spacing } from '@/theme';

import { FramedInput } from './FramedInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Draws a border, for use outside a header. */
  isOutlined?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  isOutlined = false,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { value, onChangeText } = inputProps;
  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.3}
      {...inputProps}
      blurredBorderColor={isOutlined ? 'border' : 'surface'}
      focusedBorderColor="primary"
      leading={<Icon name="magnify" size={21} />}
      trailing={
        value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
      frameStyle={styles.frame}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.md, borderWidth: 1.5, borderRadius: radii.round },
  input: {
    minHeight: layout.minTouchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: 0,
  },
});

import type { ReactNode } from 'react';
import { Switch as NativeSwitch, StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/theme';

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isChecked, onChange, isDisabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      // The native view does not read `aria-label`.
      accessibilityLabel={label}
      value={isChecked}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={spacing.md}
      trackColor={{ false: colors.textSecondary, true: colors.primary }}
      thumbColor={colors.onArtwork}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS a switch aligns itself to the top of its row.
  switch: { alignSelf: 'center' },
});

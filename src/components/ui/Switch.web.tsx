import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii, useTheme } from '@/theme';

import type { SwitchProps } from './Switch';
import { Touchable } from './Touchable';

/** Replaces react-native-web's switch, whose shape cannot be styled and whose target is 20 px high. */
export function Switch({ label, isChecked, onChange, isDisabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.track,
          isChecked
            ? { backgroundColor: colors.primary, alignItems: 'flex-end' }
            : { backgroundColor: colors.textSecondary },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: layout.minTouchTarget, justifyContent: 'center', borderRadius: radii.round },
  disabled: { opacity: 0.45 },
  track: { width: 50, padding: 3, borderRadius: radii.round },
  thumb: { width: 24, height: 24, borderRadius: radii.round },
});

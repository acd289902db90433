import type { KeyboardEvent, Ref, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const TOGGLE_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);

/** The base of every control: a role, a pressed state and a keyboard focus ring on the web. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();

  // react-native-web activates only the button role with Space, and ARIA requires it of toggles.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || pressableProps.disabled) return;
    event.preventDefault();
    onPress?.();
  }
  const needsSpaceHandler = Platform.OS === 'web' && TOGGLE_ROLES.has(role);

  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      {...(needsSpaceHandler && ({ onKeyDown: handleKeyDown } as object))}
      {...pressableProps}
      style={({ pressed }) => [
        { outlineColor: colors.primary, outlineOffset: 2 },
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
});

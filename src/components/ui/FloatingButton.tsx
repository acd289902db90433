import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radii, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary, boxShadow: shadows.floating }]}
    >
      <Icon name={icon} size={30} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: layout.screenMargin,
    bottom: layout.screenMargin,
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

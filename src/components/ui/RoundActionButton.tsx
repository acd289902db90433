import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundActionButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
}

/** A round icon above its label. Siblings in a row share the width equally. */
export function RoundActionButton({
  icon,
  label,
  style,
  ...touchableProps
}: RoundActionButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <View style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} color="primary" />
      </View>
      <AppText variant="smallLabel" color="textHeading" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 6, borderRadius: radii.input },
  circle: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

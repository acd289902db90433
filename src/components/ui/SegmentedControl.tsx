import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Draws the track as a raised surface, for use over a map. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isRaised = false,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, shadows } = useTheme();
  const trackStyle = isRaised
    ? { backgroundColor: colors.surface, boxShadow: shadows.raised }
    : { backgroundColor: colors.primaryContainer };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, trackStyle, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'onPrimary' : 'textHeading';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              {option.icon && <Icon name={option.icon} size={18} color={foreground} />}
              <AppText
                variant="bodyStrong"
                color={foreground}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round },
  target: {
    flex: 1,
    minHeight: layout.minTouchTarget,
    padding: spacing.xs,
    borderRadius: radii.round,
    outlineOffset: 0,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1, fontSize: 14 },
});

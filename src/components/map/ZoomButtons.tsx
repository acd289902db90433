import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui';
import { spacing } from '@/theme';

interface ZoomButtonsProps {
  /** Receives the factor by which to scale the visible region. */
  onScale: (factor: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function ZoomButtons({ onScale, style }: ZoomButtonsProps): ReactElement {
  return (
    <View style={[styles.column, style]}>
      <IconButton variant="raised" icon="plus" label="Zoom in" onPress={() => onScale(0.4)} />
      <IconButton variant="raised" icon="minus" label="Zoom out" onPress={() => onScale(2.5)} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});

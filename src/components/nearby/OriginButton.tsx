import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { layout, radii, spacing } from '@/theme';

interface OriginButtonProps {
  label: string;
  onPress: () => void;
}

/** The header's subtitle, which names the searched area and opens the city search. */
export function OriginButton({ label, onPress }: OriginButtonProps): ReactNode {
  return (
    <Touchable aria-label={`Change area: ${label}`} onPress={onPress} style={styles.button}>
      <Icon name="map-marker" size={16} color="onArtwork" />
      <AppText
        variant="label"
        color="onArtwork"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} color="onArtwork" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends upwards over the title, so the header stays compact.
  button: {
    maxWidth: '100%',
    minHeight: layout.minTouchTarget,
    marginTop: -spacing.xl,
    paddingTop: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';

import { layout, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { WaveBackground } from './WaveBackground';

interface StackHeaderProps {
  title: string;
  right?: ReactNode;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  maxWidth?: DimensionValue;
}

export function StackHeader({
  title,
  right,
  onBack,
  maxWidth = layout.maxContentWidth,
}: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <WaveBackground style={[styles.row, { maxWidth }]}>
      <IconButton
        variant="header"
        icon="chevron-left"
        label="Back"
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        role="heading"
        aria-level={1}
        variant="headline"
        color="onArtwork"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {right}
    </WaveBackground>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.screenMargin,
    paddingVertical: 10,
  },
  title: { flex: 1 },
});

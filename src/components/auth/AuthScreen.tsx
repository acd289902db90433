import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, FormScreen, IconButton, PinfolkMark, WaveBackground } from '@/components/ui';
import { layout, spacing, useTheme } from '@/theme';

export const AUTH_FORM_MAX_WIDTH = 440;
/** Below this window height the large hero would push the submit button off the screen. */
const TALL_WINDOW_MIN_HEIGHT = 740;

interface AuthScreenProps {
  title: string;
  subtitle: string;
  isHeroLarge?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps the light status bar legible once the hero has scrolled away. */
function StatusBarBackground(): ReactNode {
  const { headerGradient } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.statusBar, { height: insets.top, backgroundColor: headerGradient[0] }]} />
  );
}

/** The scaffold of the screens before the tabs: a branded hero above a narrow form. */
export function AuthScreen({
  title,
  subtitle,
  isHeroLarge = false,
  onBack,
  children,
}: AuthScreenProps): ReactNode {
  const { height } = useWindowDimensions();
  const isSpacious = isHeroLarge && height >= TALL_WINDOW_MIN_HEIGHT;

  const hero = (
    <WaveBackground style={[styles.hero, isSpacious && styles.spaciousHero]}>
      {onBack && (
        <View style={styles.back}>
          <IconButton variant="header" icon="chevron-left" label="Back" onPress={onBack} />
        </View>
      )}
      <PinfolkMark size={isSpacious ? 88 : 56} />
      <AppText
        role="heading"
        aria-level={1}
        variant={isHeroLarge ? 'display' : 'screenTitle'}
        color="onArtwork"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="onArtwork" isCentered maxFontSizeMultiplier={1.4} style={styles.subtitle}>
        {subtitle}
      </AppText>
    </WaveBackground>
  );

  return (
    <FormScreen header={<StatusBarBackground />} hero={hero} maxWidth={AUTH_FORM_MAX_WIDTH}>
      <View style={styles.form}>{children}</View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  statusBar: { position: 'absolute', width: '100%', zIndex: 1 },
  hero: {
    width: '100%',
    maxWidth: AUTH_FORM_MAX_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: layout.screenMargin,
    paddingVertical: spacing.xl,
  },
  spaciousHero: { paddingTop: 36, paddingBottom: 44 },
  back: { position: 'absolute', top: 10, left: layout.screenMargin },
  title: { marginTop: spacing.sm },
  subtitle: { maxWidth: '100%' },
  form: { gap: spacing.lg, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});

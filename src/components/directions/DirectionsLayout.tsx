import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing, useIsWideLayout, useTheme } from '@/theme';

interface DirectionsLayoutProps {
  map: ReactNode;
  /** Pinned below the panel's scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The map, with a panel below it on a phone and beside it in a wide window. */
export function DirectionsLayout({ map, footer, children }: DirectionsLayoutProps): ReactElement {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  return (
    <View style={[styles.container, isWide && styles.wideLayout]}>
      {map}
      <View
        style={[
          styles.panel,
          isWide ? styles.sidePanel : styles.bottomPanel,
          { backgroundColor: colors.surface, boxShadow: shadows.floating },
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.details}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  wideLayout: { flexDirection: 'row-reverse' },
  panel: { paddingTop: spacing.xs },
  bottomPanel: {
    maxHeight: '72%',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  sidePanel: { width: 400, paddingTop: spacing.lg },
  scrollView: { flexGrow: 0 },
  details: { gap: spacing.lg, padding: layout.screenMargin, paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.md, paddingHorizontal: layout.screenMargin },
});

import { useState, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing, useTheme } from '@/theme';

/** A centred column with the screen margins. Use it as a list's `contentContainerStyle`. */
export const contentColumnStyle = {
  width: '100%',
  maxWidth: layout.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: layout.screenMargin,
} as const;

interface ScreenProps {
  header?: ReactNode;
  /** Actions pinned above the bottom safe area. */
  footer?: ReactNode;
  children: ReactNode;
}

function ScreenFooter({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <View style={[contentColumnStyle, styles.footerContent]}>{children}</View>
    </View>
  );
}

/** The scaffold of a screen that brings its own list or map. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

type ScrollScreenProps = ScreenProps & Omit<ScrollViewProps, 'children'>;

export function ScrollScreen({
  header,
  footer,
  children,
  ...scrollViewProps
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...scrollViewProps}
        contentContainerStyle={[
          contentColumnStyle,
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
          scrollViewProps.contentContainerStyle,
        ]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

interface FormScreenProps extends ScreenProps {
  /** Full-width content that scrolls with the form, above it. */
  hero?: ReactNode;
  maxWidth?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field and the `footer` above the keyboard. */
export function FormScreen({
  header,
  hero,
  footer,
  maxWidth = layout.maxContentWidth,
  scrollRef,
  children,
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.form}
      >
        {hero}
        <View
          style={[
            contentColumnStyle,
            styles.content,
            { maxWidth, paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser scrolls only far enough to reveal the caret of a focused field.
  form: { flex: 1, ...(Platform.OS === 'web' && { scrollPaddingBottom: 140 }) },
  content: { gap: spacing.lg, paddingTop: spacing.xl },
  footer: { borderTopWidth: 1, paddingTop: spacing.md },
  footerContent: { gap: spacing.sm },
});

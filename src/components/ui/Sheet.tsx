import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing, useIsWideLayout, useTheme } from '@/theme';

import { BackdropColorContext } from './BackdropColorContext';
import { DISCARD_CHANGES_OPTIONS, useConfirm, useIsConfirmOpen } from './ConfirmProvider';
import { ModalLayer } from './ModalLayer';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const MAX_WIDTH = 520;
const MAX_DIALOG_HEIGHT = 680;
const ANIMATION_CONFIG = { duration: 240 };

interface SheetProps extends SheetHeaderProps {
  /** The caller must set it to false in `onClose`. */
  isOpen: boolean;
  /**
   * Called after the entry animation, when a field inside can first take the focus. Skipped if a
   * confirmation dialog has the focus by then.
   */
  onOpened?: () => void;
  /** Makes dismissal ask for confirmation. */
  hasUnsavedInput?: boolean;
  /** Uses all available height, for content whose length changes as the user types. */
  isFullHeight?: boolean;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A modal bottom sheet, or a centred dialog in the wide layout. Both have the same tree, so a resize
 * keeps the state of `children`, which are mounted only while the sheet is visible.
 */
export function Sheet(props: SheetProps): ReactNode {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  // A timer ends the exit, because the library reports nothing if it closes before its first layout.
  useEffect(() => {
    if (props.isOpen || !isMounted) return;
    const timeout = setTimeout(() => setIsMounted(false), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timeout);
  }, [props.isOpen, isMounted]);

  return isMounted ? <MountedSheet {...props} /> : null;
}

function useMaxHeight(isDialog: boolean, keyboardHeight: number): number {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const availableHeight = window.height - insets.top - keyboardHeight - spacing.xl;
  return isDialog ? Math.min(availableHeight - spacing.xl, MAX_DIALOG_HEIGHT) : availableHeight;
}

function MountedSheet({
  isOpen,
  onClose,
  onOpened,
  hasUnsavedInput = false,
  isFullHeight = false,
  footer,
  children,
  ...headerProps
}: SheetProps) {
  const { colors, shadows } = useTheme();
  const confirm = useConfirm();
  const isConfirmOpen = useIsConfirmOpen();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isDialog = useIsWideLayout();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = useMaxHeight(isDialog, keyboardHeight);
  const bottomPadding = isDialog ? layout.sheetMargin : insets.bottom + spacing.lg;
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [hasOpened, setHasOpened] = useState(false);

  // Runs from -1 when closed to 0 when open.
  const animatedIndex = useSharedValue(-1);
  // The space above the sheet, before the keyboard lifts it.
  const animatedPosition = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 + animatedIndex.get() }));
  const dialogStyle = useAnimatedStyle(() => {
    const centeringOffset = Math.round(Math.max(0, animatedPosition.get() - keyboardHeight) / 2);
    return {
      // The index also changes while an open sheet resizes.
      opacity: isDialog && !(isOpen && hasOpened) ? 1 + animatedIndex.get() : 1,
      transform: [{ translateY: isDialog ? -centeringOffset : 0 }],
    };
  });

  useEffect(() => {
    // On iOS a field that the sheet covers would keep the keyboard, and receive what is typed.
    Keyboard.dismiss();
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  const notifyOpened = useEffectEvent(() => {
    if (!isConfirmOpen) onOpened?.();
  });
  useEffect(() => {
    if (hasOpened) notifyOpened();
  }, [hasOpened]);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirm(DISCARD_CHANGES_OPTIONS))) onClose();
  }

  return (
    <ModalLayer
      label={headerProps.title}
      onRequestClose={requestClose}
      isCovered={isConfirmOpen}
      isClosing={!isOpen}
    >
      <KeyboardStickyView
        aria-hidden={!isOpen}
        offset={{ opened: insets.bottom }}
        style={[styles.layer, !isOpen && styles.closing]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={requestClose}
            style={styles.backdrop}
          />
        </Animated.View>
        {/* On the web, Reanimated inlines its styles, where `box-none` has no effect. */}
        <Animated.View pointerEvents="box-none" style={[styles.layer, dialogStyle]}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? [maxHeight] : undefined}
            maxDynamicContentSize={maxHeight}
            enablePanDownToClose={!hasUnsavedInput && !isDialog}
            animatedIndex={animatedIndex}
            animatedPosition={animatedPosition}
            // An attached sheet is padded below the screen, which would displace the footer, and
            // its container clips, so a browser would scroll it to reveal a focused field.
            detached
            enableOverDrag={false}
            backgroundComponent={null}
            handleComponent={null}
            // The timer orders this after the exit of a replaced sheet, which moves the focus.
            onChange={(index) => setTimeout(() => setHasOpened(index === 0))}
            onClose={isOpen ? onClose : undefined}
            style={[
              styles.sheet,
              isDialog && [styles.dialog, { boxShadow: shadows.floating }],
              { backgroundColor: colors.surface },
              { marginHorizontal: Math.max(0, (window.width - MAX_WIDTH) / 2) },
            ]}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
              <SheetHeader {...headerProps} onClose={requestClose} />
              <View
                style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
              >
                <BackdropColorContext value="surface">{children}</BackdropColorContext>
              </View>
            </BottomSheetScrollView>
            {footer ? (
              <View
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                style={[
                  styles.footer,
                  { backgroundColor: colors.surface, paddingBottom: bottomPadding },
                ]}
              >
                {footer}
              </View>
            ) : null}
          </BottomSheet>
        </Animated.View>
      </KeyboardStickyView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  backdrop: { flex: 1, cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
  closing: { pointerEvents: 'none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  dialog: { borderRadius: radii.sheet },
  content: { gap: spacing.md, paddingHorizontal: layout.sheetMargin, paddingTop: spacing.xs },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: layout.sheetMargin,
    paddingTop: spacing.md,
  },
});

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { DISCARD_CHANGES_OPTIONS, useConfirm, useIsConfirmOpen } from './ConfirmDialog';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

const MAX_WIDTH = 560;
const HORIZONTAL_PADDING = 20;
const ANIMATION_CONFIG = { duration: 240 };

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. The caller must set `isOpen` to false. */
  onClose: () => void;
  /** Called once the sheet has slid in. A field inside can take the focus only from then on. */
  onOpened?: () => void;
  title: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Makes dismissal ask for confirmation. */
  hasUnsavedInput?: boolean;
  /** Uses all available height, for content whose length changes as the user types. */
  isFullHeight?: boolean;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet. `children` are mounted only while it is visible. */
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

function MountedSheet({
  isOpen,
  onClose,
  onOpened,
  title,
  icon,
  iconColor = 'primary',
  hasUnsavedInput = false,
  isFullHeight = false,
  footer,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const confirm = useConfirm();
  const isConfirmOpen = useIsConfirmOpen();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [hasOpened, setHasOpened] = useState(false);
  // Runs from -1 when closed to 0 when open.
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 + animatedIndex.get() }));
  const maxHeight = window.height - insets.top - keyboardHeight - spacing.xl;
  const bottomPadding = insets.bottom + spacing.lg;

  useEffect(() => {
    // On iOS a field that the sheet covers would keep the keyboard, and receive what is typed.
    Keyboard.dismiss();
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  const notifyOpened = useEffectEvent(() => onOpened?.());
  useEffect(() => {
    if (hasOpened) notifyOpened();
  }, [hasOpened]);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirm(DISCARD_CHANGES_OPTIONS))) onClose();
  }

  return (
    <ModalLayer label={title} onRequestClose={requestClose} isCovered={isConfirmOpen}>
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
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? [maxHeight] : undefined}
          maxDynamicContentSize={maxHeight}
          enablePanDownToClose={!hasUnsavedInput}
          animatedIndex={animatedIndex}
          // An attached sheet is padded below the screen, which would displace the footer, and its
          // container clips, so a browser would scroll it to reveal a focused field.
          detached
          enableOverDrag={false}
          backgroundComponent={null}
          handleComponent={null}
          // The timer orders this after the exit of a replaced sheet, which moves the focus.
          onChange={(index) => setTimeout(() => setHasOpened(index === 0))}
          onClose={isOpen ? onClose : undefined}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface },
            { marginHorizontal: Math.max(0, (window.width - MAX_WIDTH) / 2) },
          ]}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
            <View style={[styles.header, { backgroundColor: colors.surface }]}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <View style={styles.titleRow}>
                {icon && <Icon name={icon} size={28} color={iconColor} />}
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="sectionTitle"
                  color="textHeading"
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={requestClose} />
              </View>
            </View>
            <View
              style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
            >
              {children}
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
      </KeyboardStickyView>
    </ModalLayer>
  );
}

const topCorners = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };

const styles = StyleSheet.create({
  layer: { flex: 1 },
  backdrop: { flex: 1, cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
  closing: { pointerEvents: 'none' },
  sheet: { ...topCorners, overflow: 'hidden' },
  header: { ...topCorners, paddingLeft: HORIZONTAL_PADDING, paddingRight: spacing.sm },
  handle: { width: 40, height: 5, alignSelf: 'center', marginTop: 10, borderRadius: radii.round },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: HORIZONTAL_PADDING, paddingTop: spacing.xs },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingTop: spacing.md,
  },
});

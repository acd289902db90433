import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { layout, spacing, useIsWideLayout } from '@/theme';

import { ToastCard, type ToastOptions } from './ToastCard';

const DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 7000;
/** From the safe area to the content below a header with a search field. */
const HEADER_HEIGHT = 132;
/** From the safe area to the bottom of a header's Back button and bell. */
const TITLE_ROW_HEIGHT = 60;

/** Kept outside the library, so that the toast continues after its modal layer closes. */
let currentToast: { options: ToastOptions; endTimeMs: number } | null = null;

function clearCurrentToast(): void {
  currentToast = null;
}

function hideCurrentToast(): void {
  clearCurrentToast();
  Toast.hide();
}

function presentCurrentToast(): void {
  if (!currentToast) return;
  Toast.show({
    type: 'message',
    props: currentToast.options,
    visibilityTime: currentToast.endTimeMs - Date.now(),
    onHide: clearCurrentToast,
  });
}

/** Shows a toast, replacing the current one. */
export function showToast(options: ToastOptions): void {
  const isExtended = options.action !== undefined || options.variant === 'error';
  const durationMs = isExtended ? EXTENDED_DURATION_MS : DURATION_MS;
  currentToast = { options, endTimeMs: Date.now() + durationMs };
  presentCurrentToast();
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** Hides the toast that was shown with `options`, unless another has replaced it. */
export function hideToast(options: ToastOptions): void {
  if (currentToast?.options === options) hideCurrentToast();
}

/**
 * Shows toasts over the header, so that they cover no content. On a phone a short toast starts below
 * the title row, and a tall one grows upwards.
 */
function ToastViewport({ isActionShown }: { isActionShown: boolean }) {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  useEffect(presentCurrentToast, []);

  const config: ToastConfig = {
    // A hidden toast stays mounted off screen, where its action would still take keyboard focus.
    message: ({ isVisible, props, hide }: ToastConfigParams<ToastOptions>) =>
      isVisible && (
        <View style={[styles.headerArea, isWideLayout && styles.wideHeaderArea]}>
          <View style={styles.searchArea}>
            <ToastCard {...props} action={isActionShown ? props.action : undefined} onHide={hide} />
          </View>
        </View>
      ),
    // The library renders its initial type before the first toast is shown.
    success: () => null,
  };
  return <Toast config={config} topOffset={insets.top} />;
}

/** The ids of the mounted `ModalToastHost`s, with the topmost last. */
const HostIdsContext = createContext<readonly string[]>([]);
const SetHostIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

interface ToastProviderProps {
  /** A change removes the current toast. */
  resetKey?: string;
  children: ReactNode;
}

/** Shows toasts above `children`, unless a `ModalToastHost` is mounted. */
export function ToastProvider({ resetKey, children }: ToastProviderProps): ReactNode {
  const [hostIds, setHostIds] = useState<string[]>([]);

  useLayoutEffect(hideCurrentToast, [resetKey]);

  return (
    <SetHostIdsContext value={setHostIds}>
      <HostIdsContext value={hostIds}>{children}</HostIdsContext>
      {hostIds.length === 0 && <ToastViewport isActionShown />}
    </SetHostIdsContext>
  );
}

/**
 * Shows toasts in a modal layer, without their actions, which would navigate behind it. Mounting it
 * hides an earlier toast, which would cover the layer's header.
 */
export function ModalToastHost(): ReactNode {
  const id = useId();
  const hostIds = use(HostIdsContext);
  const setHostIds = use(SetHostIdsContext);

  useLayoutEffect(() => {
    hideCurrentToast();
    setHostIds((ids) => [...ids, id]);
    return () => setHostIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setHostIds]);

  return hostIds.at(-1) === id && <ToastViewport isActionShown={false} />;
}

const styles = StyleSheet.create({
  headerArea: {
    width: '100%',
    maxWidth: 480,
    minHeight: HEADER_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: layout.screenMargin,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
  wideHeaderArea: { justifyContent: 'flex-start', paddingTop: spacing.sm },
  searchArea: { minHeight: HEADER_HEIGHT - TITLE_ROW_HEIGHT, pointerEvents: 'box-none' },
});

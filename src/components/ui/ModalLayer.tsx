import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { ModalToastHost } from './Toast';

interface ModalLayerProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Android's back button, Escape on the web and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  /** Hides the layer from screen readers while another is open above it. */
  isCovered?: boolean;
  /** Returns toasts to the layer below during an exit animation. */
  isClosing?: boolean;
  children: ReactNode;
}

/**
 * Renders `children` above the whole app without a portal, so they keep their React contexts.
 * On the web, `Modal` traps focus and restores it on unmount.
 */
export function ModalLayer({
  label,
  onRequestClose,
  isCovered = false,
  isClosing = false,
  children,
}: ModalLayerProps): ReactNode {
  const content = (
    <GestureHandlerRootView onAccessibilityEscape={onRequestClose} style={styles.root}>
      {children}
      {!isClosing && <ModalToastHost />}
    </GestureHandlerRootView>
  );

  // iOS presents one `Modal` at a time, and a dialog must be able to open above a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      aria-hidden={isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

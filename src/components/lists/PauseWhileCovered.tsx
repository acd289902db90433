import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Stops the layout effects of `children` while their screen is covered on the web. The navigators
 * hide it with `display: none`, and FlashList would measure every row as 0 high and render them all.
 */
export function PauseWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isCovered ? 'hidden' : 'visible'}>{children}</Activity>;
}

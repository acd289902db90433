import { useIsFocused } from '@react-navigation/native';
import { Activity, useDeferredValue, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Stops the layout effects of `children` while their screen is covered on the web. The navigators
 * hide it with `display: none`, and FlashList would measure every row as 0 high and render them all.
 */
export function PauseWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const isCovered = !useIsFocused() && Platform.OS === 'web';

  // FlashList indexes past the end of shorter data until its effects have run again, so new props
  // wait for the render after the one that reveals it.
  const wasCovered = useDeferredValue(isCovered);
  const isPaused = isCovered || wasCovered;
  const [lastActiveChildren, setLastActiveChildren] = useState(children);
  if (!isPaused && lastActiveChildren !== children) setLastActiveChildren(children);

  return <Activity mode={isCovered ? 'hidden' : 'visible'}>{lastActiveChildren}</Activity>;
}

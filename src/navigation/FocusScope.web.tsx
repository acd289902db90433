import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type FocusEvent, type ReactElement } from 'react';

import type { FocusScopeProps } from './FocusScope';

const STYLE = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** Removes an inactive screen from the Tab order, and restores its keyboard focus on return. */
export function FocusScope({ children }: FocusScopeProps): ReactElement {
  const isActive = useIsFocused();
  const lastFocusedRef = useRef<HTMLElement>(null);

  function storeFocusedElement({ currentTarget, target }: FocusEvent<HTMLElement>): void {
    // React also bubbles the events of a sheet, which is outside this element.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  useEffect(() => {
    if (isActive && document.activeElement === document.body) {
      lastFocusedRef.current?.focus({ preventScroll: true });
    }
  }, [isActive]);

  return (
    <div inert={!isActive} onFocus={storeFocusedElement} style={STYLE}>
      {children}
    </div>
  );
}

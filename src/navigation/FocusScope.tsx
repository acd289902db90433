import type { ReactElement } from 'react';

export interface FocusScopeProps {
  children: ReactElement;
}

/** The native navigators manage the focus of their screens. */
export function FocusScope({ children }: FocusScopeProps): ReactElement {
  return children;
}

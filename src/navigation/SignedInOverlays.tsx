import type { ReactElement } from 'react';

/** Components that stay mounted on every screen once onboarding is complete. */
export function SignedInOverlays(): ReactElement {
  return <></>;
}

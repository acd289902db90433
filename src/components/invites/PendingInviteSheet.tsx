import { useState, type ReactNode } from 'react';

import { usePreference } from '@/store';

import { ReceivedInviteSheet } from './ReceivedInviteSheet';

/** Shows the invite that came from a link or was given at sign-up, and clears it when closed. */
export function PendingInviteSheet(): ReactNode {
  const [pendingCode, setPendingCode] = usePreference('pendingInviteCode');
  // The sheet keeps its content while it slides out.
  const [displayedCode, setDisplayedCode] = useState(pendingCode);
  if (pendingCode !== null && pendingCode !== displayedCode) setDisplayedCode(pendingCode);

  if (displayedCode === null) return null;
  return (
    <ReceivedInviteSheet
      isOpen={pendingCode !== null}
      initialCode={displayedCode}
      onClose={() => setPendingCode(null)}
    />
  );
}

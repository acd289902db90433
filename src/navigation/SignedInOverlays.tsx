import type { ReactElement } from 'react';

import { FriendReviewPrompt } from '@/components/auth/FriendReviewPrompt';
import { SyncNotices } from '@/components/sync/SyncNotices';

/** Components that stay mounted on every screen once onboarding is complete. */
export function SignedInOverlays(): ReactElement {
  return (
    <>
      <SyncNotices />
      <FriendReviewPrompt />
    </>
  );
}

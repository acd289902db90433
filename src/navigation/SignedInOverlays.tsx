import type { ReactElement } from 'react';

import { FriendReviewPrompt } from '@/components/auth/FriendReviewPrompt';
import { FriendshipNotices } from '@/components/friends/FriendshipNotices';
import { PendingInviteSheet } from '@/components/invites/PendingInviteSheet';
import { PushNotifications } from '@/components/notifications/PushNotifications';
import { UnsentFeedbackNotice } from '@/components/profile/UnsentFeedbackNotice';
import { SyncNotices } from '@/components/sync/SyncNotices';

/** Components that stay mounted on every screen once onboarding is complete. */
export function SignedInOverlays(): ReactElement {
  return (
    <>
      <SyncNotices />
      <FriendshipNotices />
      <PushNotifications />
      <PendingInviteSheet />
      <FriendReviewPrompt />
      <UnsentFeedbackNotice />
    </>
  );
}

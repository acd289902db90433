import type { ReactElement } from 'react';

import { RecommendationAnnouncer } from '@/components/inbox/RecommendationAnnouncer';

/** Components that stay mounted on every screen once onboarding is complete. */
export function SignedInOverlays(): ReactElement {
  return (
    <>
      <RecommendationAnnouncer />
    </>
  );
}

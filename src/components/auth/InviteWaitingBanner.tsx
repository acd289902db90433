import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';

export function InviteWaitingBanner({ message }: { message: string }): ReactNode {
  return <Banner icon="account-heart-outline" title="An invite is waiting" message={message} />;
}

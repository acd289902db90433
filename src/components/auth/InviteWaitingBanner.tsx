import type { ReactNode } from 'react';

import { Banner, type Action } from '@/components/ui';

interface InviteWaitingBannerProps {
  message: string;
  action?: Action;
}

export function InviteWaitingBanner({ message, action }: InviteWaitingBannerProps): ReactNode {
  return (
    <Banner
      icon="account-heart-outline"
      title="An invite is waiting"
      message={message}
      action={action}
    />
  );
}

import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { Button, showToast } from '@/components/ui';

import { formatInviteMessage, type SendInviteButtonProps } from './inviteMessage';

/** Opens the system share sheet. */
export function SendInviteButton({ invite, onClose }: SendInviteButtonProps): ReactNode {
  function shareInvite(): void {
    if (!invite) return;
    // On iOS an open sheet stays above every system view, so it would cover the share sheet.
    onClose();
    Share.share({ message: formatInviteMessage(invite) }).catch(() =>
      showToast({
        variant: 'error',
        message: 'Couldn’t share your invite',
        detail: `Give your friend the code ${invite.code} instead.`,
      }),
    );
  }

  return (
    <Button label="Share invite" icon="share-variant" isDisabled={!invite} onPress={shareInvite} />
  );
}

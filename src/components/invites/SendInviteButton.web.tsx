import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';

import { Banner, Button, showToast } from '@/components/ui';

import { formatInviteMessage, type SendInviteButtonProps } from './inviteMessage';

/** Copies the invite to the clipboard. */
export function SendInviteButton({ invite, onClose }: SendInviteButtonProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);

  async function copyInvite(): Promise<void> {
    if (!invite) return;
    const isCopied = await setStringAsync(formatInviteMessage(invite));
    setHasFailed(!isCopied);
    if (!isCopied) return;
    onClose();
    showToast({
      variant: 'success',
      message: 'Invite copied',
      detail: 'Paste it in a message to your friend.',
    });
  }

  return (
    <>
      {hasFailed && (
        <Banner
          variant="error"
          message="Your browser didn’t allow copying. Select the link above instead."
        />
      )}
      <Button label="Copy invite" icon="content-copy" isDisabled={!invite} onPress={copyInvite} />
    </>
  );
}

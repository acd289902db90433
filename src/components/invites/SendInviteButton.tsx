import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform, Share } from 'react-native';

import type { Schemas } from '@/api/types';
import { Banner, Button } from '@/components/ui';

type Invite = Schemas['InviteResponse'];

const isWeb = Platform.OS === 'web';

const SHARE_BUTTON = { label: 'Share invite', icon: 'share-variant' } as const;
const COPY_BUTTON = { label: 'Copy invite', icon: 'content-copy' } as const;
const COPIED_BUTTON = { label: 'Copied. Now paste it to a friend', icon: 'check' } as const;

/** The code stands beside the link because a link does not survive installing the app. */
function formatInviteMessage({ url, code }: Invite): string {
  return `Join me on Pinfolk and let’s swap our favourite places: ${url}\nInvite code: ${code}`;
}

async function sendMessage(message: string): Promise<void> {
  if (!isWeb) await Share.share({ message });
  else if (!(await setStringAsync(message))) throw new Error('The clipboard refused the write');
}

/** Opens the system share sheet, or copies on the web. Disabled without `invite`. */
export function SendInviteButton({ invite }: { invite?: Invite }): ReactNode {
  const { mutate, isSuccess, isError } = useMutation({ mutationFn: sendMessage });
  const copyButton = isSuccess ? COPIED_BUTTON : COPY_BUTTON;
  return (
    <>
      {isError && (
        <Banner
          variant="error"
          message="That didn’t work. Copy the code or the link above instead."
        />
      )}
      <Button
        {...(isWeb ? copyButton : SHARE_BUTTON)}
        aria-live="polite"
        isDisabled={!invite}
        onPress={() => invite && mutate(formatInviteMessage(invite))}
      />
    </>
  );
}

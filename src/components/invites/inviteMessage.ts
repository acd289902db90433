import type { Schemas } from '@/api/types';

type Invite = Schemas['InviteResponse'];

export interface SendInviteButtonProps {
  /** The button is disabled without it. */
  invite: Invite | undefined;
  /** Closes the sheet that holds the button. */
  onClose: () => void;
}

/** The code stands beside the link because a link does not survive installing the app. */
export function formatInviteMessage({ url, code }: Invite): string {
  return `Join me on Pinfolk and let’s swap our favourite places: ${url}\nInvite code: ${code}`;
}

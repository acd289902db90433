import type { Schemas } from '@/api/types';

type Invite = Schemas['InviteResponse'];

export interface SendInviteButtonProps {
  /** The button is disabled without it. */
  invite: Invite | undefined;
  /** Closes the sheet that holds the button. */
  onClose: () => void;
}

/** Includes `code` as text, because a link's path is lost when the app is installed first. */
export function formatInviteMessage({ url, code }: Invite): string {
  return `Join me on Pinfolk and let’s swap our favourite places: ${url}\nInvite code: ${code}`;
}

import { useState } from 'react';

import type { Place } from '@/api/types';
import { showToast } from '@/components/ui';
import { getNoteError } from '@/domain/fieldSchemas';
import { formatFirstNames } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useActions, useFriendsById, useIsOnline } from '@/store';

import { useSaveCopy } from './useSaveCopy';

interface ShareForm {
  /** The selected users who are still the viewer's friends. */
  recipientIds: string[];
  setRecipientIds: (recipientIds: string[]) => void;
  message: string;
  setMessage: (message: string) => void;
  messageError: string | undefined;
  status: 'editing' | 'sending' | 'failed';
  /** Queues one recommendation for each recipient. Resolves with false when none was stored. */
  sendRecommendations: () => Promise<boolean>;
}

/** Only an owner can share a place, so the recommendations name the viewer's own copy of `place`. */
export function useShareForm(venue: Venue, place: Place): ShareForm {
  const { recommendPlace } = useActions();
  const friendsById = useFriendsById();
  const isOnline = useIsOnline();
  const saveCopy = useSaveCopy(venue, place);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [message, setMessage] = useState('');
  const [status, setStatus] = useState<ShareForm['status']>('editing');

  const recipients = selectedIds.flatMap((id) => friendsById.get(id) ?? []);
  const recipientIds = recipients.map(({ id }) => id);

  async function sendRecommendations(): Promise<boolean> {
    setStatus('sending');
    const placeId = await saveCopy();
    if (!placeId || !(await recommendPlace(placeId, recipientIds, message.trim() || null))) {
      setStatus('failed');
      return false;
    }
    const names = formatFirstNames(recipients);
    showToast(
      isOnline
        ? { variant: 'success', message: `Sent to ${names}` }
        : { icon: 'cloud-sync-outline', message: `Sending to ${names} once you’re back online` },
    );
    return true;
  }

  return {
    recipientIds,
    setRecipientIds: setSelectedIds,
    message,
    setMessage,
    messageError: getNoteError(message),
    status,
    sendRecommendations,
  };
}

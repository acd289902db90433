import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Recommendation } from '@/api/types';
import { showToast } from '@/components/ui';
import { useActions, useNextNotice, type SyncNotice } from '@/store';

import { describeNotice } from './describeNotice';

/** A toast replaces the one before it, so the next notice waits for this duration. */
const MIN_DISPLAY_TIME_MS = 4000;

/** Shows what the background sync reports as toasts, one after another. */
export function SyncNotices(): null {
  const navigation = useNavigation();
  const notice = useNextNotice();
  const { dismissNotice } = useActions();

  function openRecommendation({ placeId }: Recommendation): void {
    if (placeId) navigation.navigate('PlaceDetail', { placeId });
  }

  const showNotice = useEffectEvent((nextNotice: SyncNotice) => {
    const isInboxOpen = navigation.getState()?.routes.at(-1)?.name === 'Inbox';
    if (nextNotice.type === 'recommendation' && isInboxOpen) return;
    showToast(describeNotice(nextNotice, openRecommendation));
  });

  useEffect(() => {
    if (!notice) return;
    showNotice(notice);
    const timer = setTimeout(() => dismissNotice(notice), MIN_DISPLAY_TIME_MS);
    return () => clearTimeout(timer);
  }, [dismissNotice, notice]);

  return null;
}

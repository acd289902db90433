import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Recommendation } from '@/api/types';
import { hideToast, showToast, type ToastOptions } from '@/components/ui';
import { useActions, useNextNotice, type SyncNotice } from '@/store';

import { describeNotice } from './describeNotice';

/** A toast replaces the one before it, so the next notice waits for this duration. */
const MIN_DISPLAY_TIME_MS = 4000;

/** Shows the sync engine's notices as toasts, in order. An open Inbox replaces a recommendation's. */
export function SyncNotices(): null {
  const navigation = useNavigation();
  const notice = useNextNotice();
  const { dismissNotice } = useActions();
  const recommendationToastRef = useRef<ToastOptions>(null);

  function openRecommendation({ placeId }: Recommendation): void {
    if (placeId) navigation.navigate('PlaceDetail', { placeId });
  }

  const isInboxOpen = useEffectEvent(() => navigation.getState()?.routes.at(-1)?.name === 'Inbox');

  const showNotice = useEffectEvent((nextNotice: SyncNotice) => {
    const toast = describeNotice(nextNotice, openRecommendation);
    if (nextNotice.type === 'recommendation') {
      if (isInboxOpen()) return;
      recommendationToastRef.current = toast;
    }
    showToast(toast);
  });

  useEffect(
    () =>
      navigation.addListener('state', () => {
        const toast = recommendationToastRef.current;
        if (toast && isInboxOpen()) hideToast(toast);
      }),
    [navigation],
  );

  useEffect(() => {
    if (!notice) return;
    showNotice(notice);
    const timer = setTimeout(() => dismissNotice(notice), MIN_DISPLAY_TIME_MS);
    return () => clearTimeout(timer);
  }, [dismissNotice, notice]);

  return null;
}

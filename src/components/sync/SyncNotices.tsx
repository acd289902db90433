import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components/ui';
import { useActions, useNextNotice, type SyncNotice } from '@/store';

import { describeNotice } from './describeNotice';

/** A toast replaces the one before it, so each notice gets this long before the next. */
const MIN_DISPLAY_TIME_MS = 4000;

interface SyncNoticesProps {
  onOpenPlace: (placeId: string) => void;
}

/** Shows what the background sync reports as toasts, one after another. */
export function SyncNotices({ onOpenPlace }: SyncNoticesProps): null {
  const notice = useNextNotice();
  const { dismissNotice } = useActions();
  const showNotice = useEffectEvent((next: SyncNotice) =>
    showToast(describeNotice(next, onOpenPlace)),
  );

  useEffect(() => {
    if (!notice) return;
    showNotice(notice);
    const timer = setTimeout(() => dismissNotice(notice), MIN_DISPLAY_TIME_MS);
    return () => clearTimeout(timer);
  }, [dismissNotice, notice]);

  return null;
}

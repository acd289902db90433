import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useIsOnline, useLoadStatus, useRefreshControl } from '@/store';

import { LoadErrorState } from './LoadErrorState';

/** Shown above cached content while the server is unreachable. */
export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  const loadStatus = useLoadStatus();
  if (isOnline || loadStatus !== 'ready') return null;
  return <Banner variant="offline" message="You’re offline. Changes will sync later." />;
}

interface FirstLoadStateProps {
  /** What failed to load, such as "your places". */
  subject: string;
  skeleton: ReactNode;
}

/** The content of a list whose load status is not `ready`. */
export function FirstLoadState({ subject, skeleton }: FirstLoadStateProps): ReactNode {
  const isOnline = useIsOnline();
  const loadStatus = useLoadStatus();
  const { refreshing, onRefresh } = useRefreshControl();

  if (loadStatus === 'loading' || refreshing) return skeleton;
  const advice = isOnline ? 'Try again in a moment.' : 'Check your connection and try again.';
  return <LoadErrorState message={`We couldn’t load ${subject}. ${advice}`} onRetry={onRefresh} />;
}

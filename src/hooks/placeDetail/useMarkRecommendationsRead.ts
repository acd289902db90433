import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Recommendation } from '@/api/types';
import { useActions } from '@/store';

/** Marks `recommendations` (newest first) as read when the screen gains focus or one arrives. */
export function useMarkRecommendationsRead(recommendations: readonly Recommendation[]): void {
  const { markRecommendationsRead } = useActions();
  const isFocused = useIsFocused();
  const newestId = recommendations[0]?.id;

  const markUnreadAsRead = useEffectEvent(() => {
    const unreadIds = recommendations.filter(({ read }) => !read).map(({ id }) => id);
    if (unreadIds.length > 0) void markRecommendationsRead(unreadIds);
  });

  // `read` is not a dependency, because a write that the server refuses would repeat forever.
  useEffect(() => {
    if (isFocused) markUnreadAsRead();
  }, [isFocused, newestId]);
}

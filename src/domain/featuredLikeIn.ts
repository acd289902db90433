import type { LikeIn } from '@/api/types';

import type { QueryTerms } from './search';
import { foldText } from './text';
import type { Venue } from './venues';

/**
 * The like-in whose note a row quotes: the one that matches the most `terms`, then one by a friend
 * in `friendIds`, then a friend's before the viewer's, then the newest.
 */
export function selectFeaturedLikeIn(
  venue: Venue,
  terms: QueryTerms = [],
  friendIds: readonly string[] = [],
): LikeIn | null {
  const candidates = venue.likeIns.flatMap((likeIn) => {
    if (!likeIn.note) return [];
    const foldedNote = foldText(likeIn.note);
    return {
      likeIn,
      matchCount: terms.filter((term) => foldedNote.includes(term)).length,
      authorPriority: friendIds.includes(likeIn.userId) ? 2 : Number(likeIn !== venue.viewerLikeIn),
    };
  });
  candidates.sort((a, b) => b.matchCount - a.matchCount || b.authorPriority - a.authorPriority);
  return candidates[0]?.likeIn ?? null;
}

import { formatCount } from './formatting';

export interface LikeInSummary {
  /** Names of the friends who like the venue, in display order. */
  friendNames: readonly string[];
  isLikedByViewer: boolean;
  /** The venue's count, which includes the viewer and people who are not the viewer's friends. */
  likeInCount: number;
}

const MAX_NAME_COUNT = 2;

/** The order of names and avatars. `viewer` is first unless `friends` fill the list of names. */
export function orderAuthors<Author>(friends: readonly Author[], viewer: Author | null): Author[] {
  if (viewer === null) return [...friends];
  return friends.length < MAX_NAME_COUNT ? [viewer, ...friends] : [...friends, viewer];
}

function selectNames({ friendNames, isLikedByViewer, likeInCount }: LikeInSummary) {
  const names = orderAuthors(friendNames, isLikedByViewer ? 'You' : null).slice(0, MAX_NAME_COUNT);
  return { names, remainingCount: Math.max(0, likeInCount - names.length) };
}

/** "Marco likes it", "You and Marco like it", "Marco, Leila and 3 more like it". */
export function formatLikeInSentence(summary: LikeInSummary): string {
  const { names, remainingCount } = selectNames(summary);
  if (names.length === 0) {
    if (remainingCount === 0) return 'No like-ins yet';
    return `${formatCount(remainingCount, 'person likes', 'people like')} it`;
  }
  if (remainingCount > 0) return `${names.join(', ')} and ${remainingCount} more like it`;
  const isThirdPersonSingular = names.length === 1 && !summary.isLikedByViewer;
  return `${names.join(' and ')} ${isThirdPersonSingular ? 'likes' : 'like'} it`;
}

/** The short form for a card: "Marco, Leila + 3". */
export function formatLikeInNames(summary: LikeInSummary): string {
  const { names, remainingCount } = selectNames(summary);
  if (names.length === 0) return formatLikeInSentence(summary);
  return remainingCount > 0 ? `${names.join(', ')} + ${remainingCount}` : names.join(', ');
}

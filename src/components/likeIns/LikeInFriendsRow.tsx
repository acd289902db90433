import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, AvatarStack, type AvatarUser } from '@/components/ui';
import { formatLikeInNames, formatLikeInSentence, orderAuthors } from '@/domain/likeInSummary';
import type { Venue } from '@/domain/venues';
import { useLikeInAuthors } from '@/hooks/likeIns/useLikeInAuthors';
import { useMe } from '@/store';
import { spacing, type ColorName } from '@/theme';

interface LikeInFriendsRowProps {
  venue: Venue;
  /** `compact` reads "Marco, Leila + 3"; `large` reads "Marco, Leila and 3 more like it". */
  size?: 'compact' | 'large';
  /** These friends are named first. */
  preferredFriendIds?: readonly string[];
  /** The colour behind the row. */
  ringColor?: ColorName;
}

export function LikeInFriendsRow({
  venue,
  size = 'compact',
  preferredFriendIds,
  ringColor,
}: LikeInFriendsRowProps): ReactNode {
  const me = useMe();
  const { friends, summary } = useLikeInAuthors(venue, preferredFriendIds);
  const users = orderAuthors<AvatarUser>(friends, venue.isLikedByViewer ? me : null);
  const isLarge = size === 'large';

  return (
    <View style={styles.row}>
      {users.length > 0 && (
        <AvatarStack
          users={users}
          size={isLarge ? 30 : 22}
          maxCount={isLarge ? 4 : 3}
          ringColor={ringColor}
        />
      )}
      <AppText
        variant={isLarge ? 'bodyStrong' : 'caption'}
        numberOfLines={isLarge ? undefined : 1}
        style={styles.text}
      >
        {isLarge ? formatLikeInSentence(summary) : formatLikeInNames(summary)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  text: { flexShrink: 1 },
});

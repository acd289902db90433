import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PagedRows } from '@/components/lists/PagedRows';
import { AppText, Icon, Touchable } from '@/components/ui';
import { formatCount, formatRelativeDate } from '@/domain/formatting';
import { getFirstName } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFriendsById, useMe } from '@/store';
import { radii, spacing, useTheme } from '@/theme';

import { NoteBubble } from './NoteBubble';
import { Section } from './Section';

const PAGE_SIZE = 6;

interface NotesSectionProps {
  venue: Venue;
  onEditNote: () => void;
}

/** The like-in notes of the whole venue, newest first. */
export function NotesSection({ venue, onEditNote }: NotesSectionProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const me = useMe();
  const friendsById = useFriendsById();
  const currentTimeMs = useCurrentTime();

  const notes = venue.likeIns.flatMap(({ userId, note, updatedAt }) => {
    const friend = friendsById.get(userId);
    return note && (friend || userId === me.id) ? [{ userId, friend, note, updatedAt }] : [];
  });

  const hasFriendNote = notes.some(({ friend }) => friend);
  const emptyMessage = venue.isLikedByViewer
    ? 'No notes yet. Add one: what to order, when to go, where to sit.'
    : 'No notes yet. Been here? Like it and tell friends what to know.';

  return (
    <Section
      title={notes.length > 0 && !hasFriendNote ? 'Your note' : 'What friends say'}
      detail={hasFriendNote ? formatCount(notes.length, 'note') : undefined}
    >
      <PagedRows
        items={notes}
        pageSize={PAGE_SIZE}
        moreLabel="Show more notes"
        renderItem={({ userId, friend, note, updatedAt }) => (
          <NoteBubble
            key={userId}
            author={friend ?? me}
            authorName={friend ? getFirstName(friend) : 'You'}
            note={note}
            relativeDate={formatRelativeDate(updatedAt, currentTimeMs)}
            isOwn={!friend}
            onPress={friend ? () => navigation.navigate('FriendProfile', { userId }) : onEditNote}
          />
        )}
      />
      {notes.length === 0 && (
        <Touchable
          aria-label={emptyMessage}
          onPress={onEditNote}
          style={[styles.empty, { borderColor: colors.border }]}
        >
          <Icon name="comment-plus-outline" color="primary" />
          <AppText variant="caption" color="textSecondary" style={styles.emptyText}>
            {emptyMessage}
          </AppText>
        </Touchable>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.tile,
  },
  emptyText: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Icon, Touchable, type AvatarUser } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';

interface NoteBubbleProps {
  author: AvatarUser;
  authorName: string;
  note: string;
  relativeDate: string;
  /** Marks the viewer's own note, which a press edits. */
  isOwn: boolean;
  onPress: () => void;
}

export function NoteBubble({
  author,
  authorName,
  note,
  relativeDate,
  isOwn,
  onPress,
}: NoteBubbleProps): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={`${authorName}, ${relativeDate}: ${note}`}
      accessibilityHint={isOwn ? 'Edits your note' : 'Opens their profile'}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar user={author} size={36} />
      <View style={[styles.bubble, { backgroundColor: colors.surface, boxShadow: shadows.card }]}>
        <View style={styles.header}>
          <View style={styles.author}>
            <AppText variant="label" numberOfLines={1} style={styles.authorName}>
              {authorName}
            </AppText>
            {isOwn && <Icon name="pencil-outline" size={16} color="primary" />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {relativeDate}
          </AppText>
        </View>
        <AppText>{note}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, borderRadius: radii.tile },
  bubble: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.tile,
    borderTopLeftRadius: spacing.xs,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  author: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  authorName: { flexShrink: 1 },
});

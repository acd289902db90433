import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Friend } from '@/api/types';
import { openDialer } from '@/components/links/externalLinks';
import { AppText, Avatar, Button, Card } from '@/components/ui';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import { useSharingCounts } from '@/hooks/friends/useSharingCounts';
import { radii, spacing, useIsLargeText, useTheme } from '@/theme';

function CountTile({ count, label }: { count: number; label: string }) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <AppText variant="title" color="textHeading">
        {count}
      </AppText>
      <AppText variant="smallLabel" color="textHeading" isCentered>
        {label}
      </AppText>
    </View>
  );
}

interface FriendProfileHeaderProps {
  friend: Friend;
  onSharePlaces: () => void;
  onRemove: () => void;
}

export function FriendProfileHeader({
  friend,
  onSharePlaces,
  onRemove,
}: FriendProfileHeaderProps): ReactNode {
  const { receivedCounts, sharedCounts } = useSharingCounts();
  const isLargeText = useIsLargeText();
  const { phone } = friend;
  const actionStyle = [styles.action, isLargeText && styles.fullLine];

  return (
    <Card contentStyle={styles.content}>
      <View style={styles.identity}>
        <Avatar user={friend} size={72} />
        <View style={[styles.names, isLargeText && styles.fullLine]}>
          <AppText variant="sectionTitle" color="textHeading" style={styles.name}>
            {friend.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            @{friend.username}
          </AppText>
          {phone !== null && (
            <AppText selectable variant="caption" color="textSecondary">
              {formatPhoneNumber(phone)}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.row}>
        <CountTile count={receivedCounts.get(friend.id) ?? 0} label="shared with you" />
        <CountTile count={sharedCounts.get(friend.id) ?? 0} label="shared by you" />
      </View>
      <View style={styles.row}>
        <Button
          size="small"
          icon="share-variant"
          label="Share places"
          onPress={onSharePlaces}
          style={[actionStyle, styles.shareAction]}
        />
        {phone !== null && (
          <Button
            variant="secondary"
            size="small"
            icon="phone"
            label="Call"
            onPress={() => void openDialer(phone)}
            style={actionStyle}
          />
        )}
      </View>
      <Button
        variant="destructiveText"
        size="small"
        label="Remove friend"
        onPress={onRemove}
        style={styles.remove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  names: { flexGrow: 1, flexBasis: 0, gap: 2 },
  fullLine: { flexBasis: '100%' },
  name: { textAlign: 'left' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', padding: spacing.sm, borderRadius: radii.tile },
  // An equal basis aligns the buttons with the tiles above them.
  action: { flexGrow: 1, flexBasis: 100, paddingHorizontal: spacing.sm },
  shareAction: { minWidth: 144 },
  remove: { alignSelf: 'center', marginTop: -spacing.sm, marginBottom: -spacing.md },
});

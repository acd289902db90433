import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InboxBell } from '@/components/inbox/InboxBell';
import { PlaceScopeControl } from '@/components/places/PlaceScopeControl';
import { Badge, Chip } from '@/components/ui';
import { usePlaceFilters } from '@/hooks/places/usePlaceFilters';
import { useIsOnline } from '@/store';
import { layout, spacing } from '@/theme';

interface MapTopBarProps {
  /** Given while there are pins, and none of them is in view. */
  onShowNearest?: () => void;
}

/** The filters that the Map shares with Places, and the Inbox bell. */
export function MapTopBar({ onShowNearest }: MapTopBarProps): ReactElement {
  const { query, setQuery } = usePlaceFilters();
  const isOnline = useIsOnline();
  const searchText = query.trim();

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <PlaceScopeControl isRaised style={styles.scope} />
        <InboxBell variant="raised" />
      </View>
      <View style={styles.chips}>
        {!isOnline && (
          <View role="status" style={styles.status}>
            <Badge tone="warning" icon="cloud-off-outline" label="Offline" />
          </View>
        )}
        {searchText !== '' && (
          <Chip
            role="button"
            isSelected
            icon="magnify"
            trailingIcon="close"
            label={searchText}
            aria-label={`Clear search for ${searchText}`}
            onPress={() => setQuery('')}
          />
        )}
        {onShowNearest && (
          <Chip icon="map-marker-multiple" label="Show nearest places" onPress={onShowNearest} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: layout.screenMargin, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  scope: { flex: 1, maxWidth: 388 },
  status: { minHeight: layout.minTouchTarget, justifyContent: 'center' },
  chips: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

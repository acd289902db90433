import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/lists/ListStates';
import { DraftsBanner } from '@/components/sync/DraftsBanner';
import { spacing, useIsWideLayout } from '@/theme';

import { GroupingChips } from './GroupingChips';
import { PlaceScopeControl } from './PlaceScopeControl';

/** The sync banners and filters above the Places list. */
export function PlacesToolbar({ isGroupingShown }: { isGroupingShown: boolean }): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <View style={styles.toolbar}>
      <OfflineBanner />
      <DraftsBanner />
      <View style={isWideLayout ? styles.wideFilters : styles.filters}>
        <PlaceScopeControl style={isWideLayout && styles.wideScope} />
        {isGroupingShown && <GroupingChips />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm },
  filters: { gap: spacing.xs },
  wideFilters: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: spacing.sm,
  },
  wideScope: { width: 340 },
});

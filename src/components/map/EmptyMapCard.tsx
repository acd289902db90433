import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, AppText, Button, Card, CategoryTile, SkeletonRows } from '@/components/ui';
import { usePlaceFilters } from '@/hooks/places/usePlaceFilters';
import { useActions, useIsOnline, useLoadStatus } from '@/store';
import { layout, spacing, useIsLargeText } from '@/theme';

interface Explanation {
  icon: string;
  title: string;
  message: string;
  action: Action;
}

/** Says why the map has no pins, and offers the one action that changes it. */
export function EmptyMapCard({ hasPlaces }: { hasPlaces: boolean }): ReactElement {
  const navigation = useNavigation();
  const loadStatus = useLoadStatus();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const { refreshData } = useActions();
  const { scope, query, setQuery } = usePlaceFilters();

  function getExplanation(): Explanation {
    if (loadStatus === 'error' && !hasPlaces) {
      return {
        icon: 'cloud-off-outline',
        title: isOnline ? 'Couldn’t load your places' : 'Needs a connection',
        message: isOnline ? 'Try again in a moment.' : 'Your places aren’t on this device yet.',
        action: { label: 'Try again', icon: 'refresh', onPress: refreshData },
      };
    }
    if (hasPlaces && query.trim() !== '') {
      return {
        icon: 'magnify',
        title: 'No matches',
        message: 'No name or tag matches your search in Places.',
        action: { label: 'Clear search', onPress: () => setQuery('') },
      };
    }
    if (scope === 'friends') {
      return {
        icon: 'account-multiple',
        title: 'Nothing from friends yet',
        message: 'Places that friends share with you appear here.',
        action: {
          label: 'Go to Friends',
          onPress: () => navigation.navigate('Tabs', { screen: 'Friends' }),
        },
      };
    }
    return {
      icon: 'map-marker-plus',
      title: 'No places yet',
      message: 'Save a place you love and it gets a pin here.',
      action: { label: 'Add', icon: 'plus', onPress: () => navigation.navigate('AddPlace') },
    };
  }

  if (loadStatus === 'loading') {
    // The outer card is opaque, so that the map does not show through the pulsing skeleton.
    return (
      <Card style={styles.card} contentStyle={styles.skeleton}>
        <SkeletonRows label="Loading your places" rowCount={1} />
      </Card>
    );
  }

  const { icon, title, message, action } = getExplanation();
  return (
    <Card style={styles.card} contentStyle={styles.content}>
      <View style={styles.row}>
        {/* The `hotel` gradient is the brand's blue. */}
        {!isLargeText && <CategoryTile category={{ id: 'hotel', icon }} />}
        <View style={styles.text}>
          <AppText role="heading" aria-level={2} variant="sectionTitle" color="textHeading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: layout.screenMargin, marginVertical: spacing.md },
  skeleton: { padding: 0 },
  content: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@/api/types';
import { AppText } from '@/components/ui';
import { type Coordinates, getDistanceMeters } from '@/domain/distance';
import { formatDuration } from '@/domain/formatting';
import { getRouteCoordinates } from '@/domain/routes';
import { useDistanceFormatter } from '@/hooks/useDistanceFormatter';
import type { TravelMode } from '@/services/routing';
import { spacing } from '@/theme';

/** A route follows roads, so it can stop short of its ends. A longer gap than this is stated. */
const MAX_UNSTATED_GAP_METERS = 100;
const MODE_PHRASES = { walk: 'on foot', drive: 'by car' };

interface RouteSummaryProps {
  route: Route;
  mode: TravelMode;
  origin: Coordinates;
  destination: Coordinates;
}

export function RouteSummary({
  route,
  mode,
  origin,
  destination,
}: RouteSummaryProps): ReactElement {
  const formatDistance = useDistanceFormatter();
  const line = getRouteCoordinates(route);
  const startGapMeters = getDistanceMeters(origin, line[0] ?? origin);
  const endGapMeters = getDistanceMeters(destination, line.at(-1) ?? destination);

  return (
    <View accessible role="status">
      <View style={styles.figures}>
        <AppText variant="screenTitle" color="textHeading">
          {formatDuration(route.durationSeconds)}
        </AppText>
        <AppText variant="bodyStrong" color="textSecondary">
          {formatDistance(route.distanceMeters)} {MODE_PHRASES[mode]}
        </AppText>
      </View>
      {startGapMeters > MAX_UNSTATED_GAP_METERS && (
        <AppText variant="caption" color="textSecondary">
          The route starts {formatDistance(startGapMeters)} from you.
        </AppText>
      )}
      {endGapMeters > MAX_UNSTATED_GAP_METERS && (
        <AppText variant="caption" color="textSecondary">
          The route ends {formatDistance(endGapMeters)} from the place.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});

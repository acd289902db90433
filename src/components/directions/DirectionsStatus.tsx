import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOCATION_SETTINGS_HINT, OPEN_SETTINGS_ACTION } from '@/components/links/systemSettings';
import { AppText, Banner, Icon, Skeleton, SkeletonGroup } from '@/components/ui';
import type { Coordinates } from '@/domain/distance';
import type { Directions, DirectionsProblem } from '@/hooks/directions/useDirections';
import { useDistanceFormatter } from '@/hooks/useDistanceFormatter';
import { spacing } from '@/theme';

import { RouteSummary } from './RouteSummary';

function describeProblem(
  problem: DirectionsProblem,
  { mode, retry }: Directions,
): ComponentProps<typeof Banner> {
  const retryAction = { label: 'Try again', onPress: retry };
  switch (problem) {
    case 'offline':
      return {
        variant: 'offline',
        title: 'Needs a connection',
        message: 'Get back online to see the route.',
        action: retryAction,
      };
    case 'locationNotAllowed':
      return {
        icon: 'crosshairs-question',
        title: 'Where are you starting?',
        message: 'Allow location to see the route from where you are.',
        action: { label: 'Allow location', onPress: retry },
      };
    case 'locationBlocked':
      return {
        icon: 'crosshairs-off',
        title: 'Location is off',
        message: LOCATION_SETTINGS_HINT,
        action: OPEN_SETTINGS_ACTION ?? retryAction,
      };
    case 'locationFailed':
      return {
        variant: 'warning',
        title: 'Couldn’t find where you are',
        message: 'Check that location is turned on.',
        action: retryAction,
      };
    case 'outsideCoverage':
      return {
        icon: 'map-marker-off-outline',
        title: 'No routes in this area yet',
        message: 'Open your maps app to see the way there.',
      };
    case 'noRoute':
      return {
        icon: 'sign-direction-remove',
        title: `No ${mode === 'walk' ? 'walking' : 'driving'} route found`,
        message: `Try ${mode === 'walk' ? 'driving' : 'walking'}, or open your maps app.`,
      };
    case 'error':
      return {
        variant: 'error',
        title: 'Couldn’t get the route',
        message: 'Something went wrong on our side.',
        action: retryAction,
      };
  }
}

interface DirectionsStatusProps {
  directions: Directions;
  destination: Coordinates;
}

/** The route's time and distance, or the reason that there is no route. */
export function DirectionsStatus({ directions, destination }: DirectionsStatusProps): ReactElement {
  const { result, origin, mode, straightLineMeters } = directions;
  const formatDistance = useDistanceFormatter();

  if (result.status === 'found' && origin) {
    return <RouteSummary route={result.route} {...{ mode, origin, destination }} />;
  }
  if (result.status === 'problem') {
    return (
      <View style={styles.problem}>
        <Banner {...describeProblem(result.problem, directions)} />
        {straightLineMeters !== null && (
          <View style={styles.straightLine}>
            <Icon name="ray-start-end" size={20} />
            <AppText variant="bodyStrong" style={styles.straightLineText}>
              {formatDistance(straightLineMeters)} in a straight line
            </AppText>
          </View>
        )}
      </View>
    );
  }
  return (
    <SkeletonGroup label={origin ? 'Finding the route' : 'Finding where you are'}>
      <Skeleton width={200} height={34} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  problem: { gap: spacing.md },
  straightLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  straightLineText: { flex: 1 },
});

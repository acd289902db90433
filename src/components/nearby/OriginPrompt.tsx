import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LOCATION_SETTINGS_HINT, OPEN_SETTINGS_ACTION } from '@/components/links/systemSettings';
import { useGridColumnCount } from '@/components/lists/cardGrid';
import {
  Card,
  contentColumnStyle,
  EmptyState,
  SectionTitle,
  SkeletonRows,
  type Action,
} from '@/components/ui';
import { listCityOptions, type CityOption } from '@/domain/cityOptions';
import { useCitiesWithPicks } from '@/hooks/nearby/useCitiesWithPicks';
import { useLocation } from '@/hooks/useLocation';
import { layout, spacing } from '@/theme';

import { CityRow } from './CityRow';

const MAX_CITY_COUNT = 5;

interface OriginPromptProps {
  isLocating: boolean;
  onSelectCity: (city: CityOption) => void;
  onSearchCities: () => void;
}

function useLocationPrompt(): { title: string; message: string; action: Action } {
  const { permission, hasFailed, requestPosition } = useLocation();
  const retryAction = { label: 'Try again', onPress: () => void requestPosition() };

  if (hasFailed) {
    const message = 'Check that location services are on, or choose a city.';
    return { title: 'Couldn’t find you', message, action: retryAction };
  }
  if (permission !== 'blocked') {
    return {
      title: 'Where are you headed?',
      message: 'Choose a city, or use your location. Pinfolk never stores it.',
      action: { ...retryAction, label: 'Use my location' },
    };
  }
  return {
    title: 'Location is off',
    message: `${LOCATION_SETTINGS_HINT} Or choose a city.`,
    action: OPEN_SETTINGS_ACTION ?? retryAction,
  };
}

/** Replaces the list until there is a position or a chosen city. */
export function OriginPrompt({
  isLocating,
  onSelectCity,
  onSearchCities,
}: OriginPromptProps): ReactNode {
  const { title, message, action } = useLocationPrompt();
  const columnCount = useGridColumnCount();
  const cities = listCityOptions('', useCitiesWithPicks().slice(0, MAX_CITY_COUNT), []);

  if (isLocating) {
    return (
      <View style={[contentColumnStyle, styles.content, styles.skeleton]}>
        <SkeletonRows label="Finding you" rowCount={3} columnCount={columnCount} />
      </View>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentColumnStyle, styles.content]}
    >
      <EmptyState
        isCompact={cities.length > 0}
        illustration="location"
        title={title}
        message={message}
        action={{ label: 'Choose a city', icon: 'magnify', onPress: onSearchCities }}
        secondaryAction={action}
      />
      {cities.length > 0 && (
        <>
          <SectionTitle title="Where friends have picks" />
          <Card contentStyle={styles.cities}>
            {cities.map((city) => (
              <CityRow key={city.key} city={city} onSelect={onSelectCity} />
            ))}
          </Card>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingVertical: spacing.xl },
  skeleton: { maxWidth: layout.maxGridWidth },
  cities: { paddingVertical: spacing.xs },
});

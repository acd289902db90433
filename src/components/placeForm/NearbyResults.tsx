import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import type { ProviderPlace } from '@/api/types';
import { ProviderResultRow } from '@/components/nearby/ProviderResultRow';
import { AppText, Chip, EmptyState, ErrorState, SearchField, SkeletonRows } from '@/components/ui';
import type { Coordinates } from '@/domain/distance';
import { useProviderSearch } from '@/hooks/nearby/useProviderSearch';
import { useLocation } from '@/hooks/useLocation';
import { spacing } from '@/theme';

/** The server returns the nearest matches first, so a wide radius only helps a typed search. */
const SEARCH_RADIUS_METERS = 5000;

interface NearbyResultsProps {
  center: Coordinates | null;
  /** Set when `center` is a city and not the pin. */
  cityName?: string;
  onSelect: (providerPlace: ProviderPlace) => void;
  onSearchCity: () => void;
  onUseLocation: () => void;
  onClose: () => void;
}

export function NearbyResults({
  center,
  cityName,
  onSelect,
  onSearchCity,
  onUseLocation,
  onClose,
}: NearbyResultsProps): ReactNode {
  const [query, setQuery] = useState('');
  const { isLocating, permission } = useLocation();
  const { status, data, error, retry } = useProviderSearch({
    center,
    radiusMeters: SEARCH_RADIUS_METERS,
    query,
  });
  const isSearchable = data?.hasCoverage !== false;
  const searchCityAction = { label: 'Choose a city', onPress: onSearchCity };

  if (!center && !isLocating) {
    return (
      <EmptyState
        isCompact
        illustration="location"
        title="Where should we look?"
        message="Choose a city, or put the pin on the map first."
        action={searchCityAction}
        secondaryAction={
          permission === 'blocked'
            ? undefined
            : { label: 'Use my location', onPress: onUseLocation }
        }
      />
    );
  }

  return (
    <>
      {isSearchable && (
        <SearchField
          label={cityName ? `Search in ${cityName}` : 'Search around the pin'}
          value={query}
          onChangeText={setQuery}
          isOutlined
        />
      )}
      {isSearchable && cityName !== undefined && (
        <View style={styles.cityRow}>
          <AppText variant="caption" color="textSecondary" style={styles.cityCaption}>
            {`Distances from the centre of ${cityName}`}
          </AppText>
          <Chip label="Change city" onPress={onSearchCity} />
        </View>
      )}
      {(status === 'idle' || status === 'loading') && (
        <SkeletonRows label="Searching nearby" rowCount={6} />
      )}
      {status === 'offline' && (
        <ErrorState
          isCompact
          illustration="offline"
          title="Needs a connection"
          message="You can still type the details and save the place."
          onRetry={retry}
        />
      )}
      {status === 'error' && (
        <ErrorState isCompact message={getErrorMessage(error)} onRetry={retry} />
      )}
      {data?.results.length === 0 && (
        <EmptyState
          isCompact
          illustration="search"
          title={data.hasCoverage ? 'Nothing found' : 'No place data here'}
          message={
            data.hasCoverage
              ? 'Try other words, or type the details yourself.'
              : 'Pinfolk has no listings for this area yet.'
          }
          action={{ label: 'Type the details', onPress: onClose }}
          secondaryAction={searchCityAction}
        />
      )}
      {data && data.results.length > 0 && (
        <>
          <View>
            {data.results.map((result) => (
              <ProviderResultRow key={result.providerRef} result={result} onSelect={onSelect} />
            ))}
          </View>
          <AppText variant="caption" color="textSecondary" isCentered>
            Place data © OpenStreetMap contributors
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cityCaption: { flex: 1 },
});

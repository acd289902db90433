import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CitySearchSheet } from '@/components/nearby/CitySearchSheet';
import { Card, ListRow, Sheet } from '@/components/ui';
import type { PlaceFormValues } from '@/domain/placeForm/values';
import type { PinPosition } from '@/hooks/placeForm/usePinPosition';
import { spacing } from '@/theme';

import { NearbyResults } from './NearbyResults';

const TITLE = 'Pick from nearby results';

/** Searches the provider around the pin, or around the chosen city until there is a pin. */
export function NearbyPicker({ pin }: { pin: PinPosition }): ReactNode {
  const position = useWatch<PlaceFormValues, 'position'>({ name: 'position' });
  const [openSheet, setOpenSheet] = useState<'results' | 'city' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Card contentStyle={styles.card}>
        <ListRow
          icon="map-marker-radius"
          title={TITLE}
          subtitle="Fills in the details for you"
          onPress={() => setOpenSheet('results')}
        />
      </Card>
      <Sheet isOpen={openSheet === 'results'} onClose={closeSheet} title={TITLE} isFullHeight>
        <NearbyResults
          center={pin.cityCenter ?? position}
          cityName={pin.cityCenter?.name}
          onClose={closeSheet}
          onUseLocation={pin.movePinToDevice}
          onSearchCity={() => setOpenSheet('city')}
          onSelect={(providerPlace) => {
            closeSheet();
            pin.applyProviderPlace(providerPlace);
          }}
        />
      </Sheet>
      <CitySearchSheet
        isOpen={openSheet === 'city'}
        onClose={closeSheet}
        onSelect={(city) => {
          pin.showCity(city);
          setOpenSheet('results');
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});

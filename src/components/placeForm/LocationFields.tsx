import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PinPicker } from '@/components/map/PinPicker';
import { CitySearchSheet } from '@/components/nearby/CitySearchSheet';
import { Chip, FieldError, FormTextField, SectionTitle } from '@/components/ui';
import { FALLBACK_CATEGORY_ID } from '@/domain/categories';
import type { PlaceFormValues } from '@/domain/placeForm/values';
import type { PinPosition } from '@/hooks/placeForm/usePinPosition';
import { useCategory } from '@/hooks/places/useCategory';
import { useLocation } from '@/hooks/useLocation';
import { spacing } from '@/theme';

import { LocationProblemBanner } from './LocationProblemBanner';
import { PinStatus } from './PinStatus';

export function LocationFields({ pin }: { pin: PinPosition }): ReactNode {
  const { control, setValue, setFocus } = useFormContext<PlaceFormValues>();
  const { field, fieldState } = useController({ control, name: 'position' });
  const [categoryId, isPinAtDevice] = useWatch({ control, name: ['categoryId', 'isPinAtDevice'] });
  const category = useCategory(categoryId ?? FALLBACK_CATEGORY_ID);
  const { position: viewerPosition } = useLocation();
  const [isCitySearchOpen, setIsCitySearchOpen] = useState(false);
  const openCitySearch = () => setIsCitySearchOpen(true);

  return (
    <>
      <View style={styles.pinGroup}>
        <SectionTitle title="Location" />
        {fieldState.error?.message ? (
          <FieldError message={fieldState.error.message} />
        ) : (
          <PinStatus
            pinPosition={field.value}
            isPinAtDevice={isPinAtDevice}
            cityName={pin.cityCenter?.name}
          />
        )}
        <PinPicker
          position={field.value}
          onChange={pin.movePin}
          cityCenter={pin.cityCenter}
          onChooseCity={openCitySearch}
          viewerPosition={viewerPosition}
          icon={category.icon}
          hasError={fieldState.invalid}
        />
        <View style={styles.actions}>
          <Chip
            icon="crosshairs-gps"
            label="My location"
            aria-label="Use my location"
            onPress={pin.movePinToDevice}
          />
          <Chip icon="magnify" label="Choose a city" onPress={openCitySearch} />
        </View>
        {pin.hasRequestedLocation && <LocationProblemBanner />}
      </View>
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street and number"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onChangeText={() => setValue('isAddressTyped', true)}
        onSubmitEditing={() => setFocus('city')}
      />
      <FormTextField
        control={control}
        name="city"
        label="City"
        placeholder="Filled in from the pin"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={() => setValue('isCityTyped', true)}
      />
      <CitySearchSheet
        isOpen={isCitySearchOpen}
        onClose={() => setIsCitySearchOpen(false)}
        onSelect={pin.showCity}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinGroup: { gap: spacing.sm, paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LOCATION_SETTINGS_HINT, OPEN_SETTINGS_ACTION } from '@/components/links/systemSettings';
import { PinPicker } from '@/components/map/PinPicker';
import { CitySearchSheet } from '@/components/nearby/CitySearchSheet';
import { AppText, Banner, Chip, FieldError, FormTextField, SectionTitle } from '@/components/ui';
import { FALLBACK_CATEGORY_ID } from '@/domain/categories';
import type { PlaceFormValues } from '@/domain/placeForm/values';
import type { PinPosition } from '@/hooks/placeForm/usePinPosition';
import { useCategory } from '@/hooks/places/useCategory';
import { useLocation } from '@/hooks/useLocation';
import { spacing } from '@/theme';

function LocationProblem() {
  const { permission, hasFailed } = useLocation();
  if (hasFailed) {
    return (
      <Banner variant="warning" message="Couldn’t find where you are. Place the pin by hand." />
    );
  }
  if (permission !== 'denied' && permission !== 'blocked') return null;
  return (
    <Banner
      variant="warning"
      icon="crosshairs-off"
      title="Location is off"
      message={`${LOCATION_SETTINGS_HINT} Or place the pin by hand.`}
      action={OPEN_SETTINGS_ACTION}
    />
  );
}

function PinStatus({ hasPin, isPinAtDevice }: { hasPin: boolean; isPinAtDevice: boolean }) {
  const { isLocating } = useLocation();

  function getText(): string {
    if (isPinAtDevice) return 'At your current position. Tap to move the pin.';
    if (hasPin) return 'Tap the map or drag the pin to move it.';
    return isLocating ? 'Finding your position…' : 'Tap the map to place the pin.';
  }

  return (
    <AppText variant="caption" color="textSecondary" aria-live="polite">
      {getText()}
    </AppText>
  );
}

export function LocationFields({ pin }: { pin: PinPosition }): ReactNode {
  const { control, setValue, setFocus } = useFormContext<PlaceFormValues>();
  const { field, fieldState } = useController({ control, name: 'position' });
  const [categoryId, isPinAtDevice] = useWatch({ control, name: ['categoryId', 'isPinAtDevice'] });
  const category = useCategory(categoryId ?? FALLBACK_CATEGORY_ID);
  const [isCitySearchOpen, setIsCitySearchOpen] = useState(false);

  return (
    <>
      <View style={styles.pinGroup}>
        <SectionTitle title="Location" />
        {fieldState.error?.message ? (
          <FieldError message={fieldState.error.message} />
        ) : (
          <PinStatus hasPin={field.value !== null} isPinAtDevice={isPinAtDevice} />
        )}
        <PinPicker
          position={field.value}
          onChange={pin.movePin}
          cityCenter={pin.cityCenter}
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
          <Chip icon="magnify" label="Choose a city" onPress={() => setIsCitySearchOpen(true)} />
        </View>
        {pin.hasRequestedLocation && <LocationProblem />}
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

import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ProviderPlace } from '@/api/types';
import type { CityOption } from '@/domain/cityOptions';
import { type Coordinates, isWithinDistance } from '@/domain/distance';
import { CITY_RADIUS_METERS } from '@/domain/mapRegions';
import { type AddressDetails, getAnchoredDetails } from '@/domain/placeForm/address';
import { getProviderValues } from '@/domain/placeForm/values';
import { useGeo } from '@/hooks/useGeo';
import { useLocation } from '@/hooks/useLocation';
import { usePreference } from '@/store';

import { type PlaceFormMethods, updateFormValues } from './usePlaceForm';

export interface PinPosition {
  /** The chosen city, until the pin moves. Without a device position it starts as the last one. */
  cityCenter: CityOption | null;
  /** True once the user has asked for their location, so that a failure needs explaining. */
  hasRequestedLocation: boolean;
  movePin: (position: Coordinates) => void;
  movePinToDevice: () => Promise<void>;
  showCity: (city: CityOption) => void;
  applyProviderPlace: (providerPlace: ProviderPlace) => void;
}

/** Moves the pin, and keeps the address and city in step with it unless the user typed them. */
export function usePinPosition(form: PlaceFormMethods): PinPosition {
  const geo = useGeo();
  const { requestPosition, refreshPosition } = useLocation();
  const [cityCenter, setCityCenter] = useState<CityOption | null>(null);
  const [lastCity, setLastCity] = usePreference('lastCity');
  const [hasRequestedLocation, setHasRequestedLocation] = useState(false);
  const appliedContactRef = useRef(form.getValues('providerRef') ? getContact() : null);
  // Each move increments it, so that a late position or address never undoes a newer move.
  const moveCountRef = useRef(0);

  function getContact() {
    const { phone, website } = form.getValues();
    return { phone, website };
  }

  function applyDetails({ address, city, countryCode, providerRef }: AddressDetails): void {
    const { isAddressTyped, isCityTyped } = form.getValues();
    updateFormValues(form, {
      ...(!isAddressTyped && { address: address ?? '' }),
      ...(!isCityTyped && { city: city ?? '' }),
      countryCode,
      providerRef,
    });
  }

  async function setPin(position: Coordinates, isPinAtDevice: boolean): Promise<void> {
    const moveCount = ++moveCountRef.current;
    const anchored = getAnchoredDetails(form.getValues('anchor'), position);
    setCityCenter(null);
    updateFormValues(form, { position, isPinAtDevice });
    applyDetails(anchored);

    // After a failure the city stays blank, and the server fills it in when the place syncs.
    const geocoded = await geo.reverseGeocode(position).catch(() => null);
    if (!geocoded || moveCount !== moveCountRef.current) return;
    applyDetails({
      address: anchored.address ?? geocoded.address,
      city: anchored.city ?? geocoded.city,
      countryCode: anchored.countryCode ?? geocoded.countryCode,
      providerRef: anchored.providerRef,
    });
  }

  async function setPinToDevice(readPosition: () => Promise<Coordinates | null>): Promise<void> {
    const moveCount = moveCountRef.current;
    const position = await readPosition();
    if (position && moveCount === moveCountRef.current) await setPin(position, true);
  }

  const setInitialPin = useEffectEvent(async () => {
    if (form.getValues('position')) return;
    const moveCount = moveCountRef.current;
    await setPinToDevice(refreshPosition);
    if (moveCount === moveCountRef.current) setCityCenter(lastCity);
  });
  useEffect(() => void setInitialPin(), []);

  function showCity(city: CityOption): void {
    const { name, countryCode, lat, lng } = city;
    setCityCenter(city);
    setLastCity(city);
    const { position, isPinAtDevice } = form.getValues();
    if (position && !isPinAtDevice && isWithinDistance(position, city, CITY_RADIUS_METERS)) return;
    // Any other pin would be off screen, and the place would be saved in the wrong city.
    moveCountRef.current += 1;
    const anchor = { lat, lng, address: null, city: name, countryCode, providerRef: null };
    updateFormValues(form, { position: null, isPinAtDevice: false, anchor });
    applyDetails(anchor);
  }

  function applyProviderPlace(providerPlace: ProviderPlace): void {
    moveCountRef.current += 1;
    setCityCenter(null);
    const providerValues = getProviderValues(providerPlace);
    const { phone, website } = getContact();
    updateFormValues(form, {
      // Clears an earlier result's phone and website, and keeps those that the user typed.
      phone: phone === appliedContactRef.current?.phone ? '' : phone,
      website: website === appliedContactRef.current?.website ? '' : website,
      ...providerValues,
    });
    appliedContactRef.current = {
      phone: providerValues.phone ?? '',
      website: providerValues.website ?? '',
    };
  }

  return {
    cityCenter,
    hasRequestedLocation,
    movePin: (position) => void setPin(position, false),
    movePinToDevice() {
      setHasRequestedLocation(true);
      return setPinToDevice(requestPosition);
    },
    showCity,
    applyProviderPlace,
  };
}

import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { isSearchResultFor, type CityOption } from '@/domain/cityOptions';
import { isWithinDistance, type Coordinates } from '@/domain/distance';
import type { NearbyOrigin } from '@/domain/nearby';
import { useGeo } from '@/hooks/useGeo';
import { useLocation } from '@/hooks/useLocation';
import { useIsOnline, usePreference } from '@/store';

/** A smaller change is GPS noise, which must not repeat the provider search. */
const MIN_MOVEMENT_METERS = 25;

interface NearbyOriginState {
  /** Null until there is a position or a chosen city. */
  origin: NearbyOrigin | null;
  isLocating: boolean;
  /** "Around you · Helsinki", or the chosen city. */
  label: string;
  chooseCity: (city: CityOption) => void;
  /** Leaves the chosen city, and prompts for location access if needed. */
  chooseCurrentPosition: () => void;
}

function useStablePosition(position: Coordinates | null): Coordinates | null {
  const [stablePosition, setStablePosition] = useState(position);
  const isNoise =
    stablePosition && position && isWithinDistance(stablePosition, position, MIN_MOVEMENT_METERS);
  if (stablePosition !== position && !isNoise) setStablePosition(position);
  return stablePosition;
}

function useCityName(position: Coordinates | null): string | null {
  const geo = useGeo();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: ['reverseGeocode', position],
    queryFn: () => position && geo.reverseGeocode(position),
    enabled: position !== null && isOnline,
  });
  return data?.city ?? null;
}

/** A city from the cache uses the centre of its picks until the server returns its coordinates. */
function useCityCenter(city: CityOption | null): Coordinates | null {
  const geo = useGeo();
  const isOnline = useIsOnline();
  const cityName = city?.hasPicks ? city.name : null;
  const { data: results } = useQuery({
    queryKey: ['cityCenter', cityName],
    queryFn: () => (cityName === null ? [] : geo.searchCities(cityName)),
    enabled: cityName !== null && isOnline,
  });
  return city && (results?.find((result) => isSearchResultFor(city, result)) ?? city);
}

/**
 * The point that Nearby searches around: a city that the user chose, or else their position.
 * Without location access, the last chosen city applies after a restart too.
 */
export function useNearbyOrigin(): NearbyOriginState {
  const {
    permission,
    position: devicePosition,
    isLocating,
    requestPosition,
    refreshPosition,
  } = useLocation();
  const position = useStablePosition(devicePosition);
  const currentCityName = useCityName(position);
  const [chosenCity, setChosenCity] = useState<CityOption | null>(null);
  const [lastCity, setLastCity] = usePreference('lastCity');
  const isAccessMissing = permission !== 'granted' && permission !== 'unknown';
  const city = chosenCity ?? (isAccessMissing ? lastCity : null);
  const cityCenter = useCityCenter(city);

  useFocusEffect(useCallback(() => void refreshPosition(), [refreshPosition]));

  const origin = useMemo(() => {
    if (!city || !cityCenter) return position && { ...position, city: null, countryCode: null };
    return {
      lat: cityCenter.lat,
      lng: cityCenter.lng,
      city: city.name,
      countryCode: city.countryCode,
    };
  }, [city, cityCenter, position]);

  function getLabel(): string {
    if (city) return city.title;
    if (position) return currentCityName ? `Around you · ${currentCityName}` : 'Around you';
    return isLocating ? 'Finding you…' : 'Choose a city';
  }

  return {
    origin,
    isLocating: isLocating || permission === 'unknown',
    label: getLabel(),
    chooseCity: (nextCity) => {
      setChosenCity(nextCity);
      setLastCity(nextCity);
    },
    chooseCurrentPosition: () => {
      setChosenCity(null);
      setLastCity(null);
      void requestPosition();
    },
  };
}

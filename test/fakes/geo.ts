import type { City, ProviderPlace } from '@/api/types';
import type { Geo } from '@/services/geo';

export const PROVIDER_PLACE: ProviderPlace = {
  providerRef: 'osm:node/1',
  name: 'Corner Bakery',
  categoryId: 'cafe',
  cuisine: 'coffee shop',
  address: 'Kluuvikatu 3',
  city: 'Helsinki',
  countryCode: 'FI',
  lat: 60.169,
  lng: 24.9475,
  phone: '+358401234567',
  website: 'https://example.com/bakery',
  distanceMeters: 194,
};

export const LISBON: City = {
  id: 2267057,
  name: 'Lisbon',
  adminName: 'Lisbon',
  countryCode: 'PT',
  countryName: 'Portugal',
  lat: 38.7251,
  lng: -9.1498,
};

export function createFakeGeo(overrides: Partial<Geo> = {}): Geo {
  return {
    searchPlaces: async () => ({ hasCoverage: true, results: [PROVIDER_PLACE] }),
    searchCities: async () => [LISBON],
    reverseGeocode: async () => ({ city: 'Helsinki', countryCode: 'FI', address: 'Mikonkatu 5' }),
    ...overrides,
  };
}

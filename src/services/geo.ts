import { type ApiClient, unwrapResponse } from '@/api/client';
import type { paths } from '@/api/schema.generated';
import type { City, Schemas } from '@/api/types';
import type { Coordinates } from '@/domain/distance';

export type PlaceSearchQuery = paths['/geo/search']['get']['parameters']['query'];
export type PlaceSearchResult = Schemas['ProviderSearchResponse'];
export type ReverseGeocodingResult = Schemas['GeocodedLocation'];

/** The place data provider. Every method rejects with an `ApiError`. */
export interface Geo {
  searchPlaces(query: PlaceSearchQuery): Promise<PlaceSearchResult>;
  searchCities(query: string): Promise<City[]>;
  reverseGeocode(position: Coordinates): Promise<ReverseGeocodingResult>;
}

export function createServerGeo(api: ApiClient): Geo {
  return {
    searchPlaces: (query) => unwrapResponse(api.GET('/geo/search', { params: { query } })),
    searchCities: (query) =>
      unwrapResponse(api.GET('/geo/cities', { params: { query: { query } } })),
    reverseGeocode: ({ lat, lng }) =>
      unwrapResponse(api.GET('/geo/reverse', { params: { query: { lat, lng } } })),
  };
}

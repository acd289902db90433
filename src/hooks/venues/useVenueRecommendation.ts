import type { Recommendation } from '@/api/types';
import type { Venue } from '@/domain/venues';
import { useRecommendations } from '@/store';

/** The recommendations of any of the venue's places to the viewer, newest first. */
export function useVenueRecommendations(venue: Venue): Recommendation[] {
  return useRecommendations().filter(({ placeId }) =>
    venue.places.some(({ id }) => id === placeId),
  );
}

export function useVenueRecommendation(venue: Venue): Recommendation | undefined {
  return useVenueRecommendations(venue)[0];
}

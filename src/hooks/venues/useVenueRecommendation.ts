import type { Recommendation } from '@/api/types';
import type { Venue } from '@/domain/venues';
import { useRecommendations } from '@/store';

/** The newest recommendation of any of the venue's places to the viewer. */
export function useVenueRecommendation(venue: Venue): Recommendation | undefined {
  return useRecommendations().find(({ placeId }) => venue.places.some(({ id }) => id === placeId));
}

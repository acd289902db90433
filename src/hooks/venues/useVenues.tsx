import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

import { buildVenueIndex, type VenueIndex } from '@/domain/venueIndex';
import type { Venue } from '@/domain/venues';
import { usePlaces, useSession } from '@/store';

const VenueIndexContext = createContext<VenueIndex | null>(null);

/** Groups and ranks the viewer's places once for all screens. */
export function VenuesProvider({ children }: PropsWithChildren): ReactNode {
  const places = usePlaces();
  const session = useSession();
  const viewerId = session.status === 'signedIn' ? session.me.id : '';
  // State rather than `useMemo`, because each index is derived from the previous one.
  const [state, setState] = useState(() => ({ places, index: buildVenueIndex(places, viewerId) }));
  if (state.places !== places || state.index.viewerId !== viewerId) {
    setState({ places, index: buildVenueIndex(places, viewerId, state.index) });
  }
  return <VenueIndexContext value={state.index}>{children}</VenueIndexContext>;
}

function useVenueIndex(): VenueIndex {
  const index = use(VenueIndexContext);
  if (!index) throw new Error('useVenueIndex requires a VenuesProvider ancestor');
  return index;
}

/** Every readable venue, in the default order. Unchanged venues keep their identity. */
export function useVenues(): readonly Venue[] {
  return useVenueIndex().venues;
}

/** The venue that holds `placeId`. Re-renders on any change, so give list rows a `venue` prop. */
export function useVenue(placeId: string | null | undefined): Venue | undefined {
  const { venuesByPlaceId } = useVenueIndex();
  return placeId ? venuesByPlaceId.get(placeId) : undefined;
}

import type { ProviderPlace } from '@/api/types';
import { formatCount } from '@/domain/formatting';
import type { NearbySections, NearbyVenue } from '@/domain/nearby';

export type NearbyRow = { key: string } & (
  | { type: 'heading'; title: string; detail?: string }
  | { type: 'venue'; entry: NearbyVenue }
  | { type: 'noPicks' }
  | { type: 'providerResult'; result: ProviderPlace; isFirst: boolean; isLast: boolean }
);

function createHeadingRow(title: string, placeCount: number): NearbyRow {
  const detail = placeCount > 0 ? formatCount(placeCount, 'place') : undefined;
  return { key: title, type: 'heading', title, detail };
}

function createVenueRow(entry: NearbyVenue): NearbyRow {
  return { key: entry.venue.id, type: 'venue', entry };
}

/** Flattens Nearby's sections into list rows. A null `moreNearby` omits that section. */
export function buildNearbyRows(
  { picks, yourPlaces }: NearbySections,
  moreNearby: readonly ProviderPlace[] | null,
): NearbyRow[] {
  const rows = [createHeadingRow('Friends’ picks', picks.length), ...picks.map(createVenueRow)];
  if (picks.length === 0) rows.push({ key: 'noPicks', type: 'noPicks' });
  if (yourPlaces.length > 0) {
    rows.push(
      createHeadingRow('Your places', yourPlaces.length),
      ...yourPlaces.map(createVenueRow),
    );
  }
  if (moreNearby) {
    rows.push(
      createHeadingRow('More nearby', 0),
      ...moreNearby.map((result, index) => ({
        key: result.providerRef,
        type: 'providerResult' as const,
        result,
        isFirst: index === 0,
        isLast: index === moreNearby.length - 1,
      })),
    );
  }
  return rows;
}

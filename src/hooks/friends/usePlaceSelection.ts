import { useMemo, useState } from 'react';

import type { Place } from '@/api/types';
import { groupByCity } from '@/domain/cities';
import { searchVenues } from '@/domain/search';
import { useVenues } from '@/hooks/venues/useVenues';

export type SelectionRow =
  | { type: 'city'; key: string; title: string; unsharedIds: string[] }
  | { type: 'place'; key: string; place: Place; isShared: boolean };

export interface PlaceSelection {
  rows: readonly SelectionRow[];
  /** Includes places that `query` hides, and excludes those deleted or shared in the meantime. */
  selectedIds: ReadonlySet<string>;
  setSelected: (placeIds: readonly string[], isSelected: boolean) => void;
}

/** The viewer's own places that match `query`, by city, and those chosen for `friendId`. */
export function usePlaceSelection(friendId: string, query: string): PlaceSelection {
  const venues = useVenues();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());

  const rows = useMemo(() => {
    const places = searchVenues(venues, query).flatMap(({ ownPlace }) => ownPlace ?? []);
    return groupByCity(places, (place) => place).flatMap(
      ({ key, title, items }): SelectionRow[] => {
        const placeRows = items.map((place) => ({
          type: 'place' as const,
          key: place.id,
          place,
          isShared: place.sharedWith.includes(friendId),
        }));
        const unsharedIds = placeRows.filter((row) => !row.isShared).map((row) => row.place.id);
        return [{ type: 'city', key, title, unsharedIds }, ...placeRows];
      },
    );
  }, [venues, query, friendId]);

  const selectedIds = useMemo(
    () =>
      new Set(
        venues
          .flatMap(({ ownPlace }) => ownPlace ?? [])
          .filter(({ id, sharedWith }) => checkedIds.has(id) && !sharedWith.includes(friendId))
          .map(({ id }) => id),
      ),
    [venues, checkedIds, friendId],
  );

  function setSelected(placeIds: readonly string[], isSelected: boolean): void {
    setCheckedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const id of placeIds) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  return { rows, selectedIds, setSelected };
}

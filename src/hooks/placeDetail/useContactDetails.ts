import type { Place } from '@/api/types';
import { getFirstName } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useFriendsById } from '@/store';

type ContactField = 'address' | 'phone' | 'website';

interface ContactDetail {
  value: string;
  /** Who entered `value`, when it comes from another place of the venue. */
  credit: string | undefined;
}

/** Each field comes from `place`, or else from the oldest place of `venue` that has it. */
export function useContactDetails(
  venue: Venue,
  place: Place,
): Record<ContactField, ContactDetail | null> {
  const friendsById = useFriendsById();

  function getCredit(source: Place): string | undefined {
    if (source.id === place.id) return undefined;
    if (source === venue.ownPlace) return 'Added by you';
    const owner = friendsById.get(source.ownerId);
    return `Added by ${owner ? getFirstName(owner) : 'a friend'}`;
  }

  function findDetail(field: ContactField): ContactDetail | null {
    for (const source of [place, ...venue.places]) {
      const value = source[field];
      if (value) return { value, credit: getCredit(source) };
    }
    return null;
  }

  return {
    address: findDetail('address'),
    phone: findDetail('phone'),
    website: findDetail('website'),
  };
}

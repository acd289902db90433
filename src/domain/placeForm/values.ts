import type { Place, ProviderPlace } from '@/api/types';
import { FALLBACK_CATEGORY_ID } from '@/domain/categories';
import { type Coordinates, wrapLongitude } from '@/domain/distance';
import { formatPhoneNumber, parsePhoneNumber } from '@/domain/phoneNumbers';
import { collapseWhitespace, foldText } from '@/domain/text';
import { parseTags, parseWebsite } from '@/domain/typedInput';
import type { PlaceFields } from '@/sync/operations';

import type { AddressAnchor } from './address';
import { NO_PHOTO_EDITS, type PhotoEdits } from './photos';
import type { ShareSelection } from './sharing';

/** What the place form holds. Text is as typed; `getPlaceFields` normalizes it. */
export interface PlaceFormValues {
  name: string;
  /** Null until the user chooses one. */
  categoryId: string | null;
  likeInNote: string;
  position: Coordinates | null;
  /** True while the pin is merely where the device is. */
  isPinAtDevice: boolean;
  address: string;
  isAddressTyped: boolean;
  city: string;
  isCityTyped: boolean;
  countryCode: string | null;
  providerRef: string | null;
  /** The name of the provider result that filled in this form. */
  providerName: string | null;
  anchor: AddressAnchor | null;
  phone: string;
  website: string;
  notes: string;
  tags: string[];
  /** Text in the tag field that is not a chip yet. It is saved as tags too. */
  tagInput: string;
  photoEdits: PhotoEdits;
  /** Null until the user changes the visibility selector. */
  shareSelection: ShareSelection | null;
}

export const EMPTY_PLACE_FORM: PlaceFormValues = {
  name: '',
  categoryId: null,
  likeInNote: '',
  position: null,
  isPinAtDevice: false,
  address: '',
  isAddressTyped: false,
  city: '',
  isCityTyped: false,
  countryCode: null,
  providerRef: null,
  providerName: null,
  anchor: null,
  phone: '',
  website: '',
  notes: '',
  tags: [],
  tagInput: '',
  photoEdits: NO_PHOTO_EDITS,
  shareSelection: null,
};

/** The values that a provider result and a saved place have in common. */
function getListingValues(listing: Place | ProviderPlace): Partial<PlaceFormValues> {
  const { name, categoryId, lat, lng, address, city, countryCode, providerRef } = listing;
  return {
    name,
    categoryId,
    position: { lat, lng },
    isPinAtDevice: false,
    address: address ?? '',
    isAddressTyped: false,
    city: city ?? '',
    isCityTyped: false,
    countryCode,
    providerRef,
    anchor: { lat, lng, address, city, countryCode, providerRef },
    ...(listing.phone && { phone: formatPhoneNumber(listing.phone) }),
    ...(listing.website && { website: listing.website }),
  };
}

export function getProviderValues(providerPlace: ProviderPlace): Partial<PlaceFormValues> {
  return { ...getListingValues(providerPlace), providerName: providerPlace.name };
}

export function getEditValues(place: Place, likeInNote: string | null): PlaceFormValues {
  return {
    ...EMPTY_PLACE_FORM,
    ...getListingValues(place),
    likeInNote: likeInNote ?? '',
    notes: place.notes ?? '',
    tags: place.tags,
  };
}

export function mergeTags(tags: readonly string[], tagInput: string): string[] {
  return Array.from(new Set([...tags, ...parseTags(tagInput)]));
}

/**
 * Null once the name has no word in common with the picked result's: the user then means another
 * place, which must not merge with friends' saves of that result.
 */
export function getProviderRef({
  name,
  providerName,
  providerRef,
}: Pick<PlaceFormValues, 'name' | 'providerName' | 'providerRef'>): string | null {
  if (providerName === null) return providerRef;
  const providerWords = foldText(providerName).split(/\s+/);
  const foldedName = foldText(name);
  return providerWords.some((word) => foldedName.includes(word)) ? providerRef : null;
}

/** The region of a national phone number: the device's if it is valid there, else the pin's. */
export function getPhoneRegionCode(
  { phone, countryCode }: PlaceFormValues,
  deviceRegionCode: string | null,
): string | null {
  return parsePhoneNumber(phone, deviceRegionCode) ? deviceRegionCode : countryCode;
}

/** Normalizes `values`, which must be valid. */
export function getPlaceFields(
  values: PlaceFormValues,
  deviceRegionCode: string | null,
): PlaceFields {
  if (!values.position) throw new Error('values.position is null: validate the form first');
  return {
    name: collapseWhitespace(values.name),
    categoryId: values.categoryId ?? FALLBACK_CATEGORY_ID,
    lat: values.position.lat,
    lng: wrapLongitude(values.position.lng),
    address: collapseWhitespace(values.address) || null,
    city: collapseWhitespace(values.city) || null,
    countryCode: values.countryCode,
    providerRef: getProviderRef(values),
    phone: parsePhoneNumber(values.phone, getPhoneRegionCode(values, deviceRegionCode)),
    website: parseWebsite(values.website),
    notes: values.notes.trim() || null,
    tags: mergeTags(values.tags, values.tagInput),
  };
}

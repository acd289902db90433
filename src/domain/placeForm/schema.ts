import * as v from 'valibot';

import type { Coordinates } from '@/domain/distance';
import {
  createNameSchema,
  createPhoneSchema,
  createTextSchema,
  isBlank,
} from '@/domain/fieldSchemas';
import { countCodePoints } from '@/domain/text';
import { MAX_NOTE_LENGTH, parseWebsite } from '@/domain/typedInput';

import { getPhoneRegionCode, mergeTags, type PlaceFormValues } from './values';

export const MAX_PRIVATE_NOTES_LENGTH = 1000;
export const MAX_TAG_COUNT = 10;
const MAX_TAG_LENGTH = 24;
const MAX_NAME_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 200;
const MAX_CITY_LENGTH = 100;
const MAX_WEBSITE_LENGTH = 2000;
const MAX_CATEGORY_NAME_LENGTH = 40;

function isValidWebsite(text: string): boolean {
  const website = parseWebsite(text);
  return website !== null && countCodePoints(website) <= MAX_WEBSITE_LENGTH;
}

/** The message for the user when `tags` cannot be saved, or else null. */
export function getTagsError(tags: readonly string[]): string | null {
  if (tags.length > MAX_TAG_COUNT) return `A place can have up to ${MAX_TAG_COUNT} tags.`;
  const hasLongTag = tags.some((tag) => countCodePoints(tag) > MAX_TAG_LENGTH);
  return hasLongTag ? `Keep each tag to ${MAX_TAG_LENGTH} characters.` : null;
}

/** Checks the tags together with the text still in their field. */
const tagsSchema = v.pipe(
  v.object({ tags: v.array(v.string()), tagInput: v.string() }),
  v.forward(
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const message = getTagsError(mergeTags(dataset.value.tags, dataset.value.tagInput));
      if (message) addIssue({ message });
    }),
    ['tagInput'],
  ),
);

export const categoryNameSchema = createNameSchema(MAX_CATEGORY_NAME_LENGTH);

export function createPlaceFormSchema(
  deviceRegionCode: string | null,
): v.GenericSchema<PlaceFormValues> {
  const fieldsSchema = v.object({
    name: createNameSchema(MAX_NAME_LENGTH),
    likeInNote: createTextSchema(MAX_NOTE_LENGTH),
    position: v.custom<Coordinates | null>(
      (position) => position !== null,
      'Put the pin on the map.',
    ),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    city: createTextSchema(MAX_CITY_LENGTH),
    website: v.pipe(
      v.string(),
      v.check(
        (text) => isBlank(text) || isValidWebsite(text),
        'Enter a web address, such as example.com/menu.',
      ),
    ),
    notes: createTextSchema(MAX_PRIVATE_NOTES_LENGTH),
  });
  const phoneSchema = v.lazy((values) => {
    const regionCode = getPhoneRegionCode(values as PlaceFormValues, deviceRegionCode);
    return v.object({ phone: createPhoneSchema(regionCode) });
  });

  // The first schema keeps the values that have no rule in the output.
  return v.intersect([
    v.custom<PlaceFormValues>(() => true),
    fieldsSchema,
    phoneSchema,
    tagsSchema,
  ]);
}

/** Checks the `providerPlace` route parameter, which on the web comes from the URL. */
export const providerPlaceSchema = v.object({
  providerRef: v.string(),
  name: v.string(),
  categoryId: v.string(),
  cuisine: v.nullable(v.string()),
  address: v.nullable(v.string()),
  city: v.nullable(v.string()),
  countryCode: v.nullable(v.string()),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.finite()),
  phone: v.nullable(v.string()),
  website: v.nullable(v.string()),
  distanceMeters: v.number(),
});

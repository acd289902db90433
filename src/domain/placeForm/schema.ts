import { z } from 'zod';

import type { Coordinates } from '@/domain/distance';
import {
  createNameSchema,
  createPhoneSchema,
  createTextSchema,
  isBlank,
} from '@/domain/fieldSchemas';
import { countCodePoints } from '@/domain/text';
import { MAX_NOTE_LENGTH, parseWebsite } from '@/domain/typedInput';

import { mergeTags, type PlaceFormValues } from './values';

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

export const categoryNameSchema = createNameSchema(MAX_CATEGORY_NAME_LENGTH);

/** `regionCode` is the device's region, in which a national phone number is read. */
export function createPlaceFormSchema(
  regionCode: string | null,
): z.ZodType<PlaceFormValues, PlaceFormValues> {
  const fieldsSchema = z.object({
    name: createNameSchema(MAX_NAME_LENGTH),
    likeInNote: createTextSchema(MAX_NOTE_LENGTH),
    position: z
      .custom<Coordinates | null>()
      .refine((position) => position !== null, 'Put the pin on the map.'),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    city: createTextSchema(MAX_CITY_LENGTH),
    phone: createPhoneSchema(regionCode),
    website: z
      .string()
      .refine(
        (text) => isBlank(text) || isValidWebsite(text),
        'Enter a web address, such as example.com/menu.',
      ),
    notes: createTextSchema(MAX_PRIVATE_NOTES_LENGTH),
  });

  return z.custom<PlaceFormValues>().superRefine((values, context) => {
    for (const { path, message } of fieldsSchema.safeParse(values).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    const message = getTagsError(mergeTags(values.tags, values.tagInput));
    if (message) context.addIssue({ code: 'custom', path: ['tagInput'], message });
  });
}

/** Checks the `providerPlace` route parameter, which on the web comes from the URL. */
export const providerPlaceSchema = z.object({
  providerRef: z.string(),
  name: z.string(),
  categoryId: z.string(),
  cuisine: z.string().nullable(),
  address: z.string().nullable(),
  city: z.string().nullable(),
  countryCode: z.string().nullable(),
  lat: z.number().min(-90).max(90),
  lng: z.number(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  distanceMeters: z.number(),
});

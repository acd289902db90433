import { z } from 'zod';

import { parsePhoneNumber } from './phoneNumbers';
import { countCodePoints } from './text';

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** `maxLength` counts code points after trimming, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => countCodePoints(text.trim()) <= maxLength,
      `Keep it to ${maxLength} characters.`,
    );
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((text) => !isBlank(text), 'Name required');
}

/** Accepts blank text. `regionCode` is the device's region, in which a national number is read. */
export function createPhoneSchema(regionCode: string | null): z.ZodString {
  return z
    .string()
    .refine(
      (text) => isBlank(text) || parsePhoneNumber(text, regionCode) !== null,
      'Check the number. For one abroad, start with + and its country code.',
    );
}

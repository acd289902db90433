import { z } from 'zod';

import { parsePhoneNumber } from './phoneNumbers';
import { countCodePoints } from './text';
import { MAX_NOTE_LENGTH } from './typedInput';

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

/** The message for the user when `text` cannot be a like-in's note or a recommendation's message. */
export function getNoteError(text: string): string | undefined {
  return createTextSchema(MAX_NOTE_LENGTH).safeParse(text).error?.issues[0]?.message;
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

import * as v from 'valibot';

import { parsePhoneNumber } from './phoneNumbers';
import { countCodePoints } from './text';
import { MAX_NOTE_LENGTH } from './typedInput';

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** `maxLength` counts code points after trimming, as the server does. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => countCodePoints(text.trim()) <= maxLength,
      `Keep it to ${maxLength} characters.`,
    ),
  );
}

/** The message for the user when `text` cannot be a like-in's note or a recommendation's message. */
export function getNoteError(text: string): string | undefined {
  return v.safeParse(createTextSchema(MAX_NOTE_LENGTH), text).issues?.[0].message;
}

export function createNameSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(maxLength),
    v.check((text) => !isBlank(text), 'Name required'),
  );
}

/** Accepts blank text. `regionCode` is the device's region, in which a national number is read. */
export function createPhoneSchema(regionCode: string | null): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => isBlank(text) || parsePhoneNumber(text, regionCode) !== null,
      'Check the number. For one abroad, start with + and its country code.',
    ),
  );
}

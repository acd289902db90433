import * as v from 'valibot';

import { createNameSchema, createPhoneSchema, createTextSchema } from './fieldSchemas';
import { parsePhoneNumber } from './phoneNumbers';
import { collapseWhitespace, countCodePoints } from './text';
import { normalizeEmail } from './typedInput';

export const EMAILED_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_FEEDBACK_LENGTH = 2000;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 40;

/** Looser than `v.email`, which rejects the internationalized addresses that the server accepts. */
const EMAIL_PATTERN = /^[^\s@,;<>]+@([^\s@,;<>.]+\.)+[^\s@,;<>.]+$/;
const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

const emailSchema = v.pipe(
  v.string(),
  v.transform(normalizeEmail),
  v.nonEmpty('Email required'),
  v.regex(EMAIL_PATTERN, 'Enter an email address, such as name@example.com.'),
);

const newPasswordSchema = v.pipe(
  v.string(),
  v.check(
    (text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
  v.check(
    (text) => countCodePoints(text) <= MAX_PASSWORD_LENGTH,
    `Keep it to ${MAX_PASSWORD_LENGTH} characters.`,
  ),
);

const codeSchema = v.pipe(v.string(), v.length(EMAILED_CODE_LENGTH, 'Enter all 6 digits.'));

const usernameSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim().replace(/^@/, '').toLowerCase()),
  v.regex(/^[a-z0-9._]*$/, 'Use only the letters a–z, digits, dots and underscores.'),
  v.regex(/^.{3,24}$/, 'Use 3 to 24 characters.'),
);

export const emailFormSchema = v.object({ email: emailSchema });
export const signInFormSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Password required')),
});
export const signUpFormSchema = v.object({ email: emailSchema, password: newPasswordSchema });
export const codeFormSchema = v.object({ code: codeSchema });
export const resetFormSchema = v.object({ code: codeSchema, password: newPasswordSchema });
export const feedbackFormSchema = v.object({
  text: v.pipe(
    createTextSchema(MAX_FEEDBACK_LENGTH),
    v.trim(),
    v.nonEmpty('Write a few words first.'),
  ),
});

export type OnboardingFormValues = Record<'displayName' | 'phone', string>;
export type ProfileFormValues = OnboardingFormValues & { username: string };

/** After parsing, `phone` is in E.164, or null when its field was blank. */
export type ParsedValues<Values> = Omit<Values, 'phone'> & { phone: string | null };

function createContactSchema(regionCode: string | null) {
  return v.object({
    displayName: v.pipe(createNameSchema(MAX_DISPLAY_NAME_LENGTH), v.transform(collapseWhitespace)),
    phone: v.pipe(
      createPhoneSchema(regionCode),
      v.transform((text) => parsePhoneNumber(text, regionCode)),
    ),
  });
}

export function createOnboardingFormSchema(
  regionCode: string | null,
): v.GenericSchema<OnboardingFormValues, ParsedValues<OnboardingFormValues>> {
  return createContactSchema(regionCode);
}

export function createProfileFormSchema(
  regionCode: string | null,
): v.GenericSchema<ProfileFormValues, ParsedValues<ProfileFormValues>> {
  return v.object({ ...createContactSchema(regionCode).entries, username: usernameSchema });
}

/** Returns the code field's next value. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(input: string, previousCode: string): string {
  const text = input.normalize('NFKC');
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const [code = text] = WHOLE_CODE_PATTERN.exec(appendedText) ?? [];
  return code.replace(/\D/g, '').slice(0, EMAILED_CODE_LENGTH);
}

import { z } from 'zod';

import { createNameSchema, createPhoneSchema, createTextSchema, isBlank } from './fieldSchemas';
import { parsePhoneNumber } from './phoneNumbers';
import { collapseWhitespace, countCodePoints } from './text';
import { normalizeEmail } from './typedInput';

export const EMAILED_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_FEEDBACK_LENGTH = 2000;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 40;

/** Looser than `z.email`, which rejects the internationalized addresses that the server accepts. */
const EMAIL_PATTERN = /^[^\s@,;<>]+@([^\s@,;<>.]+\.)+[^\s@,;<>.]+$/;
const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1, 'Email required')
  .regex(EMAIL_PATTERN, 'Enter an email address, such as name@example.com.');

const newPasswordSchema = z
  .string()
  .refine(
    (text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (text) => countCodePoints(text) <= MAX_PASSWORD_LENGTH,
    `Keep it to ${MAX_PASSWORD_LENGTH} characters.`,
  );

const codeSchema = z.string().length(EMAILED_CODE_LENGTH, 'Enter all 6 digits.');

const usernameSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/^@/, '').toLowerCase())
  .regex(/^[a-z0-9._]*$/, 'Use only the letters a–z, digits, dots and underscores.')
  .regex(/^.{3,24}$/, 'Use 3 to 24 characters.');

export const emailFormSchema = z.object({ email: emailSchema });
export const signInFormSchema = emailFormSchema.extend({
  password: z.string().min(1, 'Password required'),
});
export const signUpFormSchema = emailFormSchema.extend({ password: newPasswordSchema });
export const codeFormSchema = z.object({ code: codeSchema });
export const resetFormSchema = codeFormSchema.extend({ password: newPasswordSchema });
export const feedbackFormSchema = z.object({
  text: createTextSchema(MAX_FEEDBACK_LENGTH)
    .refine((text) => !isBlank(text), 'Write a few words first.')
    .trim(),
});

export type OnboardingFormValues = Record<'displayName' | 'phone', string>;
export type ProfileFormValues = OnboardingFormValues & { username: string };

/** After parsing, `phone` is in E.164, or null when its field was blank. */
export type ParsedValues<Values> = Omit<Values, 'phone'> & { phone: string | null };

function createContactSchema(regionCode: string | null) {
  return z.object({
    displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH).overwrite(collapseWhitespace),
    phone: createPhoneSchema(regionCode).transform((text) => parsePhoneNumber(text, regionCode)),
  });
}

export function createOnboardingFormSchema(
  regionCode: string | null,
): z.ZodType<ParsedValues<OnboardingFormValues>, OnboardingFormValues> {
  return createContactSchema(regionCode);
}

export function createProfileFormSchema(
  regionCode: string | null,
): z.ZodType<ParsedValues<ProfileFormValues>, ProfileFormValues> {
  return createContactSchema(regionCode).extend({ username: usernameSchema });
}

/** Returns the code field's next value. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(input: string, previousCode: string): string {
  const text = input.normalize('NFKC');
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const [code = text] = WHOLE_CODE_PATTERN.exec(appendedText) ?? [];
  return code.replace(/\D/g, '').slice(0, EMAILED_CODE_LENGTH);
}

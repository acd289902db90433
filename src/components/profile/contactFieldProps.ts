import type { TextFieldProps } from '@/components/ui';

export const NAME_FIELD_PROPS = {
  label: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'next',
} satisfies TextFieldProps;

export const PHONE_FIELD_PROPS = {
  label: 'Phone (optional)',
  hint: 'Only friends see it, to call you.',
  inputMode: 'tel',
  autoComplete: 'tel',
  enterKeyHint: 'done',
} satisfies TextFieldProps;

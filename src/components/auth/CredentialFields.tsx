import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui';
import { MIN_PASSWORD_LENGTH } from '@/domain/accountForms';

type FieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return (
    <FormTextField
      label="Password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="go"
      {...props}
    />
  );
}

import type { ReactNode } from 'react';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { AvatarEditor } from '@/components/profile/AvatarEditor';
import { NAME_FIELD_PROPS, PHONE_FIELD_PROPS } from '@/components/profile/contactFieldProps';
import { FormScreen, FormTextField, StackHeader } from '@/components/ui';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

export function EditProfileScreen(): ReactNode {
  const { form, submitForm, isPending, error } = useProfileForm();
  const { control, setFocus } = form;

  return (
    <FormScreen
      header={<StackHeader title="Edit profile" />}
      footer={
        <SubmitButton label="Save" onPress={submitForm} isPending={isPending} error={error} />
      }
    >
      <AvatarEditor />
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        name="displayName"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormTextField
        control={control}
        name="username"
        label="Username"
        hint="Friends can find you by it."
        icon="at"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        {...PHONE_FIELD_PROPS}
        control={control}
        name="phone"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}

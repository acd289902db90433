import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { PromptLink } from '@/components/auth/PromptLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { NAME_FIELD_PROPS, PHONE_FIELD_PROPS } from '@/components/profile/contactFieldProps';
import { FormTextField } from '@/components/ui';
import { createOnboardingFormSchema } from '@/domain/accountForms';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useActions, usePreference } from '@/store';

import { StepIndicator } from './StepIndicator';

export function ProfileStep(): ReactNode {
  const { setPreference, signOut } = useActions();
  const [suggestedDisplayName] = usePreference('suggestedDisplayName');
  const [{ regionCode }] = useLocales();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(createOnboardingFormSchema(regionCode)),
    // The suggestion is stored just after this screen mounts.
    values: { displayName: suggestedDisplayName ?? '', phone: '' },
  });
  const update = useUpdateProfile();
  const submitForm = handleSubmit((fields) => {
    if (update.isPending) return;
    // Set first, because a pull can deliver the name before the response does.
    setPreference('onboardingStep', 'location');
    update.mutate(fields);
  });

  return (
    <AuthScreen title="Welcome to Pinfolk" subtitle="How do your friends know you?">
      <StepIndicator stepNumber={1} />
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        name="displayName"
        hint="It appears beside your like-ins and notes."
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        {...PHONE_FIELD_PROPS}
        control={control}
        name="phone"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label="Continue"
        onPress={submitForm}
        isPending={update.isPending}
        error={update.error}
      />
      <PromptLink prompt="Wrong account?" label="Sign out" onPress={signOut} />
    </AuthScreen>
  );
}

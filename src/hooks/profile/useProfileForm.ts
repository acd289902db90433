import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useLocales } from 'expo-localization';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { showToast } from '@/components/ui';
import {
  createProfileFormSchema,
  type ParsedValues,
  type ProfileFormValues,
} from '@/domain/accountForms';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useMe } from '@/store';

interface ProfileForm {
  form: UseFormReturn<ProfileFormValues, unknown, ParsedValues<ProfileFormValues>>;
  submitForm: () => void;
  isPending: boolean;
  /** A failure that belongs to no field. */
  error: Error | null;
}

export function useProfileForm(): ProfileForm {
  const navigation = useNavigation();
  const me = useMe();
  const [{ regionCode }] = useLocales();
  const form = useForm({
    resolver: valibotResolver(createProfileFormSchema(regionCode)),
    defaultValues: {
      displayName: me.displayName ?? '',
      username: me.username,
      phone: me.phone ? formatPhoneNumber(me.phone) : '',
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);
  const { mutate, isPending, error } = useUpdateProfile();

  function saveProfile({ displayName, username, phone }: ParsedValues<ProfileFormValues>): void {
    if (isPending) return;
    if (!isDirty) return navigation.goBack();
    // Untouched fields are omitted, so that they cannot undo an edit from another device.
    const changes = {
      ...(dirtyFields.displayName && { displayName }),
      ...(dirtyFields.username && { username }),
      ...(dirtyFields.phone && { phone }),
    };
    mutate(changes, {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
        showToast({ variant: 'success', message: 'Profile saved' });
      },
      onError(cause) {
        if (!hasErrorCode(cause, 'username_taken')) return;
        form.setError('username', { message: getErrorMessage(cause) }, { shouldFocus: true });
      },
    });
  }

  return {
    form,
    submitForm: () => form.handleSubmit(saveProfile)(),
    isPending,
    error: hasErrorCode(error, 'username_taken') ? null : error,
  };
}

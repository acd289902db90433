import type { ReactNode } from 'react';

import { AUTH_FORM_MAX_WIDTH } from '@/components/auth/AuthScreen';
import { ConfirmEmailForm } from '@/components/profile/ConfirmEmailForm';
import { EmptyState, FormScreen, StackHeader } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { useMe } from '@/store';

export function ConfirmEmailScreen({ navigation }: RootScreenProps<'ConfirmEmail'>): ReactNode {
  const { email, isEmailConfirmed } = useMe();
  return (
    <FormScreen header={<StackHeader title="Confirm email" />} maxWidth={AUTH_FORM_MAX_WIDTH}>
      {isEmailConfirmed ? (
        <EmptyState
          illustration="friends"
          title="Email confirmed"
          message={`Friends can now find you by ${email}.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      ) : (
        <ConfirmEmailForm />
      )}
    </FormScreen>
  );
}

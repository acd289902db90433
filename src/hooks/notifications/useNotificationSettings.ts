import { useMutation, useMutationState } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import type { Me } from '@/api/types';
import { showToast } from '@/components/ui';
import { useActions, useApi, useMe } from '@/store';

type NotificationSettings = Me['notificationSettings'];

const MUTATION_KEY = ['notificationSettings'];

/** A change shows at once, and is reverted with a toast if the server does not save it. */
export function useNotificationSettings(): {
  settings: NotificationSettings;
  changeSettings: (changes: Partial<NotificationSettings>) => void;
} {
  const api = useApi();
  const me = useMe();
  const { updateMe } = useActions();

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: 'notificationSettings' },
    mutationFn: (notificationSettings: Partial<NotificationSettings>) =>
      unwrapResponse(api.PATCH('/me', { body: { notificationSettings } })),
    onSuccess: (updatedMe) => updateMe(updatedMe),
    onError: (error) =>
      showToast({
        variant: 'error',
        message: 'Couldn’t save your choice',
        detail: getErrorMessage(error),
      }),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as Partial<NotificationSettings>,
  });

  return {
    settings: Object.assign({}, me.notificationSettings, ...pendingChanges),
    changeSettings: mutate,
  };
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/ServicesProvider';
import { usePreference } from '@/store';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** `unsupported` on the web; undefined until it has been read. */
  permission: NotificationPermission | 'unsupported' | undefined;
  requestPermission: () => void;
}

/** Read again on each return to the foreground, since it can change in Settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, subscribeToForeground } = useServices();
  const queryClient = useQueryClient();
  const [, setHasAsked] = usePreference('hasAskedNotificationPermission');

  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await notifications?.getPermission()) ?? 'unsupported',
  });
  useEffect(() => subscribeToForeground(() => void refetch()), [subscribeToForeground, refetch]);

  const { mutate } = useMutation({
    mutationFn: async () => notifications?.requestPermission(),
    onSuccess(result) {
      queryClient.setQueryData(QUERY_KEY, result);
      setHasAsked(true);
    },
    onError: () => showToast({ variant: 'error', message: 'Couldn’t turn on notifications' }),
  });

  return { permission, requestPermission: () => mutate() };
}

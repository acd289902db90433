import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useActions, useApi } from '@/store';

/** `onRedeemed` runs once the new friendship has been pulled. */
export function useInviteRedemption(
  code: string,
  onRedeemed: () => void,
): { redeemInvite: () => void; isRedeeming: boolean; error: Error | null } {
  const api = useApi();
  const { refreshData } = useActions();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/invites/{code}/redemption', { params: { path: { code } } })),
    onSuccess: () => refreshData(),
  });
  return {
    redeemInvite: () => mutate(undefined, { onSuccess: onRedeemed }),
    isRedeeming: isPending,
    error,
  };
}

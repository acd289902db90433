import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { Me } from '@/api/types';
import { useTransferApi } from '@/hooks/profile/useTransferApi';
import { useServices } from '@/services/ServicesProvider';
import { useActions } from '@/store';

/** A mutation that uploads the photo at a URI as the viewer's avatar, or removes it for null. */
export function useUpdateAvatar(): UseMutationResult<Me, Error, string | null> {
  const api = useTransferApi();
  const { files } = useServices();
  const { updateMe } = useActions();

  return useMutation({
    async mutationFn(uri) {
      if (uri === null) return unwrapResponse(api.DELETE('/me/avatar'));
      const formData = new FormData();
      formData.append('file', await files.openFile(uri));
      return unwrapResponse(
        api.PUT('/me/avatar', { body: { file: uri }, bodySerializer: () => formData }),
      );
    },
    onSuccess: updateMe,
  });
}

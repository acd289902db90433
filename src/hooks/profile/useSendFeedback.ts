import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useTransferApi } from '@/hooks/profile/useTransferApi';
import { useServices } from '@/services/ServicesProvider';

interface Feedback {
  text: string;
  screenshotUri: string | null;
}

export function useSendFeedback(): UseMutationResult<unknown, Error, Feedback> {
  const api = useTransferApi();
  const { files } = useServices();

  return useMutation({
    async mutationFn({ text, screenshotUri }: Feedback) {
      const formData = new FormData();
      formData.append('text', text);
      if (screenshotUri) formData.append('screenshot', await files.openFile(screenshotUri));
      return unwrapResponse(
        api.POST('/feedback', { body: { text }, bodySerializer: () => formData }),
      );
    },
  });
}

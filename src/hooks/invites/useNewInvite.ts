import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/store';

export interface NewInvite {
  isOpen: boolean;
  /** Undefined while it is being created, and after `error`. */
  invite: Schemas['InviteResponse'] | undefined;
  error: Error | null;
  /** Opens the sheet with a fresh code, since each code works once. */
  createInvite: () => void;
  onClose: () => void;
}

export function useNewInvite(): NewInvite {
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const { data, error, mutate } = useMutation({
    mutationFn: () => unwrapResponse(api.POST('/invites')),
  });

  return {
    isOpen,
    invite: data,
    error,
    createInvite() {
      setIsOpen(true);
      mutate();
    },
    onClose: () => setIsOpen(false),
  };
}

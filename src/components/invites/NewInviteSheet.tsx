import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { AppText, ErrorState, Sheet } from '@/components/ui';
import type { NewInvite } from '@/hooks/invites/useNewInvite';

import { InviteCodeCard } from './InviteCodeCard';
import { SendInviteButton } from './SendInviteButton';

export function NewInviteSheet({
  isOpen,
  invite,
  error,
  createInvite,
  onClose,
}: NewInvite): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Invite a friend" icon="account-plus">
      {error ? (
        <ErrorState
          isCompact
          title="Couldn’t create an invite"
          message={getErrorMessage(error)}
          onRetry={createInvite}
        />
      ) : (
        <>
          <AppText color="textSecondary">
            An invite works for one person and lasts 14&nbsp;days. They’ll see only the places you
            choose to share.
          </AppText>
          <InviteCodeCard invite={invite} />
          <SendInviteButton invite={invite} onClose={onClose} />
        </>
      )}
    </Sheet>
  );
}

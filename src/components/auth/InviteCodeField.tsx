import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/ui';
import { parseInviteCode } from '@/domain/typedInput';
import { usePreference } from '@/store';

import { InviteWaitingBanner } from './InviteWaitingBanner';

/** Edits `pendingInviteCode`. A malformed code gets a hint, and never blocks sign-up. */
export function InviteCodeField(): ReactNode {
  const [inviteCode, setInviteCode] = usePreference('pendingInviteCode');
  const [typedText, setTypedText] = useState<string | null>(null);
  const isMalformed = Boolean(typedText?.trim()) && inviteCode === null;

  return (
    <>
      <TextField
        label="Invite code (optional)"
        value={typedText ?? inviteCode ?? ''}
        onChangeText={(text) => {
          setTypedText(text);
          setInviteCode(parseInviteCode(text));
        }}
        hint={
          isMalformed
            ? 'A code has 8 letters and digits. You can also enter it later, in Friends.'
            : undefined
        }
        placeholder="Code or link"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {inviteCode !== null && (
        <InviteWaitingBanner message="Create your account to join your friend." />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { Banner, Button, Sheet, SkeletonRows, TextField } from '@/components/ui';
import { parseInviteCode } from '@/domain/typedInput';
import { useInvitePreview } from '@/hooks/invites/useInvitePreview';

import { InviteOutcome } from './InviteOutcome';

const MALFORMED_CODE_MESSAGE = 'An invite code has 8 letters and digits.';

interface ReceivedInviteSheetProps {
  isOpen: boolean;
  /** From a link or from sign-up. Without it the sheet asks for a code. */
  initialCode?: string;
  onClose: () => void;
}

function InviteLookup({ initialCode, onClose }: Omit<ReceivedInviteSheetProps, 'isOpen'>) {
  const [text, setText] = useState(initialCode ?? '');
  const [isSubmitted, setIsSubmitted] = useState(initialCode !== undefined);
  const code = isSubmitted ? parseInviteCode(text) : null;
  const { preview, error, isLoading, reload } = useInvitePreview(code);

  if (preview) return <InviteOutcome preview={preview} onClose={onClose} />;
  if (isLoading && text === initialCode) {
    return <SkeletonRows label="Checking your invite" rowCount={2} />;
  }

  const isUnknownCode = hasErrorCode(error, 'invite_not_found');
  const hasRequestFailed = error !== null && !isUnknownCode;
  const formatError = isSubmitted && code === null ? MALFORMED_CODE_MESSAGE : undefined;

  function submitCode(): void {
    if (code !== null) reload();
    setIsSubmitted(true);
  }

  return (
    <>
      {hasRequestFailed && <Banner variant="error" message={getErrorMessage(error)} />}
      <TextField
        label="Invite code"
        hint="Type the code from your friend’s message, or paste the whole link."
        error={isUnknownCode ? getErrorMessage(error) : formatError}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setIsSubmitted(false);
        }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
      />
      <Button
        label={hasRequestFailed ? 'Try again' : 'Continue'}
        isLoading={isLoading}
        onPress={submitCode}
      />
    </>
  );
}

/** Looks up an invite and asks before accepting it. */
export function ReceivedInviteSheet({
  isOpen,
  initialCode,
  onClose,
}: ReceivedInviteSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Join a friend" icon="ticket-outline">
      <InviteLookup key={initialCode} initialCode={initialCode} onClose={onClose} />
    </Sheet>
  );
}

import { unwrapResponse } from '@/api/client';
import { showToast, useConfirm, type ConfirmOptions } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { useBlockingAction, type BlockingAction } from '@/hooks/useBlockingAction';
import { useServices } from '@/services/ServicesProvider';
import { useActions, useApi, useUnsyncedCount } from '@/store';

const SIGN_OUT_OTHERS_OPTIONS: ConfirmOptions = {
  title: 'Sign out other devices?',
  message: 'Every other phone and browser will have to sign in again. You stay signed in here.',
  confirmLabel: 'Sign them out',
};

const DELETE_ACCOUNT_OPTIONS: ConfirmOptions = {
  title: 'Delete your account?',
  message:
    'Your places, photos, like-ins and friendships will be deleted for good, and friends will ' +
    'lose the places you shared. To keep a copy, export your places first.',
  confirmLabel: 'Delete for good',
  isDestructive: true,
};

function getSignOutOptions(unsyncedCount: number): ConfirmOptions {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Your places stay in your account, and are removed from this device.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Sign out and lose changes?',
    message: `Signing out now discards ${formatCount(unsyncedCount, 'change')} that Pinfolk hasn’t synced yet.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

type AccountActions = Record<'signOut' | 'signOutOtherDevices' | 'deleteAccount', BlockingAction>;

/** Each action asks for confirmation first. */
export function useAccountActions(): AccountActions {
  const api = useApi();
  const actions = useActions();
  const { files } = useServices();
  const confirm = useConfirm();
  const unsyncedCount = useUnsyncedCount();

  async function endSession(): Promise<void> {
    await Promise.allSettled([files.deleteExports(), actions.signOut()]);
  }

  function requireConfirmation(options: ConfirmOptions, action: BlockingAction): BlockingAction {
    return {
      isPending: action.isPending,
      async runAction() {
        if (await confirm(options)) action.runAction();
      },
    };
  }

  const signOut = useBlockingAction('You weren’t signed out', endSession);
  const signOutOtherDevices = useBlockingAction('Other devices are still signed in', async () => {
    await unwrapResponse(api.DELETE('/auth/other-sessions'));
    showToast({ variant: 'success', message: 'Other devices are signed out' });
  });
  const deleteAccount = useBlockingAction('Your account wasn’t deleted', async () => {
    await unwrapResponse(api.DELETE('/me'));
    await endSession();
    showToast({ message: 'Your account has been deleted' });
  });

  return {
    signOut: requireConfirmation(getSignOutOptions(unsyncedCount), signOut),
    signOutOtherDevices: requireConfirmation(SIGN_OUT_OTHERS_OPTIONS, signOutOtherDevices),
    deleteAccount: requireConfirmation(DELETE_ACCOUNT_OPTIONS, deleteAccount),
  };
}

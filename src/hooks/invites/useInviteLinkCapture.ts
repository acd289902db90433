import { useEffect } from 'react';
import { Linking } from 'react-native';

import { getInviteLinkCode } from '@/domain/inviteLinks';
import { useActions } from '@/store';

/** Stores the code of an opened invite link, which then survives sign-up and onboarding. */
export function useInviteLinkCapture(): void {
  const { setPreference } = useActions();

  useEffect(() => {
    function captureCode(url: string | null): void {
      const code = url && getInviteLinkCode(url);
      if (code) setPreference('pendingInviteCode', code);
    }
    // On the web, expo-linking returns the current URL, which the navigator has already replaced.
    void Linking.getInitialURL().then(captureCode);
    const subscription = Linking.addEventListener('url', ({ url }) => captureCode(url));
    return () => subscription.remove();
  }, [setPreference]);
}

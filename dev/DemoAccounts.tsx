import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { Banner, Button, SectionTitle } from '@/components/ui';
import { useSessionRequest } from '@/hooks/auth/useSessionRequest';
import { spacing } from '@/theme';

/** The accounts that `server/dev/seed` creates. */
const DEMO_NAMES = ['Aino', 'Marco', 'Leila', 'Sara', 'Tom', 'Jonas'];
const DEMO_PASSWORD = 'pinfolk-demo';

export function DemoAccounts(): ReactNode {
  const signIn = useSessionRequest((api, name: string) => {
    const email = `${name.toLowerCase()}@example.com`;
    const body = { provider: 'password', email, password: DEMO_PASSWORD } as const;
    return unwrapResponse(api.POST('/auth/session', { body }));
  });

  return (
    <>
      <SectionTitle title="Demo accounts" />
      {signIn.error && <Banner variant="error" message={getErrorMessage(signIn.error)} />}
      <View style={styles.buttons}>
        {DEMO_NAMES.map((name) => (
          <Button
            key={name}
            variant="tonal"
            size="small"
            label={name}
            aria-label={`Continue as ${name}`}
            isLoading={signIn.isPending && signIn.variables === name}
            onPress={() => signIn.mutate(name)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '30%' },
});

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { NoteSheetProvider } from '@/components/likeIns/NoteSheetProvider';
import { UiProvider } from '@/components/ui';
import { useInviteLinkCapture } from '@/hooks/invites/useInviteLinkCapture';
import { useNotificationCleanup } from '@/hooks/notifications/useNotificationCleanup';
import { VenuesProvider } from '@/hooks/venues/useVenues';
import { linking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useSession } from '@/store';
import { useTheme } from '@/theme';

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.badge,
      },
    }),
    [isDark, colors],
  );
}

export function AppNavigation(): ReactElement {
  const session = useSession();
  useInviteLinkCapture();
  useNotificationCleanup();
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Pinfolk`,
      }}
    >
      <UiProvider resetKey={session.status}>
        <VenuesProvider>
          <NoteSheetProvider>
            <RootNavigator />
          </NoteSheetProvider>
        </VenuesProvider>
      </UiProvider>
    </NavigationContainer>
  );
}

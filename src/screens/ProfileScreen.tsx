import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { InboxBell } from '@/components/inbox/InboxBell';
import { ActionRow } from '@/components/profile/ActionRow';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { RowGroup } from '@/components/profile/RowGroup';
import { ThemeSetting } from '@/components/profile/ThemeSetting';
import { Banner, ListRow, ScrollScreen, useCollapsingHeader, WaveHeader } from '@/components/ui';
import { useAccountActions } from '@/hooks/profile/useAccountActions';
import { useExportPlaces } from '@/hooks/profile/useExportPlaces';
import { useMe } from '@/store';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const me = useMe();
  const { collapseProgress, onScroll } = useCollapsingHeader();
  const exportPlaces = useExportPlaces();
  const { signOut, signOutOtherDevices, deleteAccount } = useAccountActions();
  // The zero-width space makes a long address wrap before the @ instead of inside the domain.
  const wrappableEmail = me.email.replace('@', '\u200b@');

  return (
    <ScrollScreen
      header={
        <WaveHeader title="Profile" right={<InboxBell />} collapseProgress={collapseProgress} />
      }
      onScroll={onScroll}
    >
      <ProfileCard />
      {!me.isEmailConfirmed && (
        <Banner
          variant="warning"
          icon="email-alert-outline"
          title="Email not confirmed"
          message={wrappableEmail}
          action={{ label: 'Confirm', onPress: () => navigation.navigate('ConfirmEmail') }}
        />
      )}

      <RowGroup title="Settings">
        <ThemeSetting />
        <ListRow
          icon="bell-outline"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ActionRow
          icon="tray-arrow-down"
          title="Export my places"
          subtitle="A GeoJSON file for other map apps"
          action={exportPlaces}
        />
      </RowGroup>

      <RowGroup title="Help">
        <ListRow
          icon="message-text-outline"
          title="Send feedback / report bug"
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon="information-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>

      <RowGroup title="Account">
        {me.isEmailConfirmed && (
          <ListRow icon="email-check-outline" title="Email" subtitle={wrappableEmail} />
        )}
        <ActionRow icon="logout" title="Sign out" action={signOut} />
        <ActionRow icon="devices" title="Sign out other devices" action={signOutOtherDevices} />
        <ActionRow
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          action={deleteAccount}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

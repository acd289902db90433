import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Card, IconButton } from '@/components/ui';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import { useMe } from '@/store';
import { spacing } from '@/theme';

import { ProfileStats } from './ProfileStats';

export function ProfileCard(): ReactNode {
  const navigation = useNavigation();
  const me = useMe();

  return (
    <Card contentStyle={styles.card}>
      <View style={styles.identity}>
        <Avatar user={me} size={88} />
        <View style={styles.names}>
          <AppText variant="headline" color="textHeading" isCentered>
            {me.displayName}
          </AppText>
          <AppText color="textSecondary" isCentered>{`@${me.username}`}</AppText>
          {me.phone !== null && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {formatPhoneNumber(me.phone)}
            </AppText>
          )}
        </View>
        <View style={styles.editButton}>
          <IconButton
            variant="tonal"
            icon="pencil-outline"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
      </View>
      <ProfileStats />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.sm },
  names: { alignSelf: 'stretch' },
  editButton: { position: 'absolute', top: 0, right: 0 },
});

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
        <Avatar user={me} size={72} />
        <View style={styles.names}>
          <AppText variant="sectionTitle" color="textHeading" style={styles.name}>
            {me.displayName}
          </AppText>
          <AppText color="textSecondary">{`@${me.username}`}</AppText>
          {me.phone !== null && (
            <AppText variant="caption" color="textSecondary">
              {formatPhoneNumber(me.phone)}
            </AppText>
          )}
        </View>
        <IconButton
          variant="tonal"
          icon="pencil-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      <ProfileStats />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  name: { textAlign: 'left' },
});

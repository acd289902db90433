import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { openDialer, openWebsite } from '@/components/links/externalLinks';
import { MapSnippet } from '@/components/map/MapSnippet';
import { Card, Icon, ListRow, showToast, TagPill } from '@/components/ui';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import { formatWebsite } from '@/domain/typedInput';
import { spacing } from '@/theme';

import { Section } from './Section';

const MAX_WEBSITE_LENGTH = 60;

async function copyAddress(address: string): Promise<void> {
  const isCopied = await setStringAsync(address);
  showToast(
    isCopied
      ? { variant: 'success', message: 'Address copied' }
      : { variant: 'error', message: 'The address couldn’t be copied' },
  );
}

function abbreviateWebsite(url: string): string {
  const text = formatWebsite(url);
  return text.length > MAX_WEBSITE_LENGTH ? `${text.slice(0, MAX_WEBSITE_LENGTH)}…` : text;
}

export function DetailsSection({ place }: { place: Place }): ReactNode {
  const navigation = useNavigation();
  const { id: placeId, phone, website, tags } = place;
  const address = place.address && [place.address, place.city].filter(Boolean).join(', ');

  return (
    <Section title="Details">
      <MapSnippet
        place={place}
        action={{
          label: 'Show the route',
          onPress: () => navigation.navigate('Directions', { placeId }),
        }}
      />
      {address || phone || website ? (
        <Card contentStyle={styles.card}>
          {address ? (
            <ListRow
              icon="map-marker-outline"
              title={address}
              aria-label={`Copy address: ${address}`}
              trailing={<Icon name="content-copy" size={18} />}
              onPress={() => copyAddress(address)}
            />
          ) : null}
          {phone ? (
            <ListRow
              icon="phone-outline"
              title={formatPhoneNumber(phone)}
              aria-label={`Dial ${formatPhoneNumber(phone)}`}
              trailing={null}
              onPress={() => openDialer(phone)}
            />
          ) : null}
          {website ? (
            <ListRow
              role="link"
              icon="web"
              title={abbreviateWebsite(website)}
              trailing={<Icon name="open-in-new" size={18} />}
              onPress={() => openWebsite(website)}
            />
          ) : null}
        </Card>
      ) : null}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <TagPill key={tag} label={tag} />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

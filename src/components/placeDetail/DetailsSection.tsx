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
import type { Venue } from '@/domain/venues';
import { useContactDetails } from '@/hooks/placeDetail/useContactDetails';
import { spacing } from '@/theme';

import { Section } from './Section';

async function copyAddress(address: string): Promise<void> {
  const isCopied = await setStringAsync(address);
  showToast(
    isCopied
      ? { variant: 'success', message: 'Address copied' }
      : { variant: 'error', message: 'The address couldn’t be copied' },
  );
}

function removeQuery(url: string): string {
  return url.replace(/[?#].*/, '');
}

export function DetailsSection({ venue, place }: { venue: Venue; place: Place }): ReactNode {
  const navigation = useNavigation();
  const { address, phone, website } = useContactDetails(venue, place);
  const { id: placeId, tags } = place;
  const fullAddress = [address?.value, place.city].filter(Boolean).join(', ');

  return (
    <Section title="Details">
      <MapSnippet
        place={place}
        action={{
          label: 'Show the route',
          onPress: () => navigation.navigate('Directions', { placeId }),
        }}
      />
      {(address ?? phone ?? website) && (
        <Card contentStyle={styles.card}>
          {address && (
            <ListRow
              icon="map-marker-outline"
              title={fullAddress}
              subtitle={address.credit}
              aria-label={`Copy address: ${fullAddress}`}
              trailing={<Icon name="content-copy" size={18} />}
              onPress={() => copyAddress(fullAddress)}
            />
          )}
          {phone && (
            <ListRow
              icon="phone-outline"
              title={formatPhoneNumber(phone.value)}
              subtitle={phone.credit}
              aria-label={`Dial ${formatPhoneNumber(phone.value)}`}
              trailing={null}
              onPress={() => openDialer(phone.value)}
            />
          )}
          {website && (
            <ListRow
              role="link"
              icon="web"
              title={formatWebsite(removeQuery(website.value))}
              titleLineCount={1}
              subtitle={website.credit}
              trailing={<Icon name="open-in-new" size={18} />}
              onPress={() => openWebsite(website.value)}
            />
          )}
        </Card>
      )}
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

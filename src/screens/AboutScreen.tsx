import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openWebsite } from '@/components/links/externalLinks';
import { RowGroup } from '@/components/profile/RowGroup';
import { AppText, Icon, ListRow, PinfolkMark, ScrollScreen, StackHeader } from '@/components/ui';
import { spacing } from '@/theme';

const DATA_SOURCES = [
  {
    icon: 'map-outline',
    title: '© OpenStreetMap contributors',
    subtitle: 'Places, streets and routes, under the Open Database License (ODbL 1.0)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'city-variant-outline',
    title: 'GeoNames',
    subtitle: 'Cities, under CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    icon: 'earth',
    title: 'Natural Earth',
    subtitle: 'Country outlines, public domain',
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
] as const;

export function AboutScreen(): ReactNode {
  return (
    <ScrollScreen header={<StackHeader title="About" />}>
      <View style={styles.brand}>
        <PinfolkMark />
        <AppText variant="screenTitle" color="textHeading" style={styles.name}>
          Pinfolk
        </AppText>
        <AppText isCentered>Your places. Your friends’ best finds.</AppText>
        <AppText variant="caption" color="textSecondary" selectable>
          {`Version ${Constants.expoConfig?.version}`}
        </AppText>
      </View>
      <RowGroup title="Map data">
        {DATA_SOURCES.map(({ url, ...source }) => (
          <ListRow
            key={url}
            {...source}
            role="link"
            trailing={<Icon name="open-in-new" size={18} />}
            onPress={() => openWebsite(url)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  name: { marginTop: spacing.sm },
});

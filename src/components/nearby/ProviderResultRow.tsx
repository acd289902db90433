import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ProviderPlace } from '@/api/types';
import { PlaceThumbnail } from '@/components/places/PlaceCover';
import { AppText, Icon, Touchable } from '@/components/ui';
import { useCategory } from '@/hooks/places/useCategory';
import { useDistanceFormatter } from '@/hooks/useDistanceFormatter';
import { radii, spacing } from '@/theme';

interface ProviderResultRowProps {
  result: ProviderPlace;
  onSelect: (result: ProviderPlace) => void;
  style?: StyleProp<ViewStyle>;
}

/** A place from the provider. It has no card or side padding, so it fits a list or a sheet. */
export const ProviderResultRow = memo(function ProviderResultRow({
  result,
  onSelect,
  style,
}: ProviderResultRowProps): ReactNode {
  const category = useCategory(result.categoryId);
  const distance = useDistanceFormatter()(result.distanceMeters);
  const description = [category.name, distance, result.cuisine].filter(Boolean);

  return (
    <Touchable
      aria-label={[result.name, ...description, result.address].filter(Boolean).join(', ')}
      accessibilityHint="Fills in a new place with these details"
      onPress={() => onSelect(result)}
      style={[styles.row, style]}
    >
      <PlaceThumbnail categoryId={result.categoryId} photoId={null} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {result.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {description.join(' · ')}
        </AppText>
        {result.address ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {result.address}
          </AppText>
        ) : null}
      </View>
      <Icon name="plus-circle-outline" size={24} color="primary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
});

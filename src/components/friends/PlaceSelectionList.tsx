import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { SectionedList, type ListContentProps } from '@/components/lists/SectionedList';
import { PlaceThumbnail } from '@/components/places/PlaceCover';
import { Badge, Button, Card, CheckboxRow, ListRow, SectionTitle } from '@/components/ui';
import type { PlaceSelection, SelectionRow } from '@/hooks/friends/usePlaceSelection';
import { useCategory } from '@/hooks/places/useCategory';
import { layout, spacing } from '@/theme';

interface PlaceOptionProps {
  place: Place;
  isShared: boolean;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function PlaceOption({ place, isShared, isChecked, onChange }: PlaceOptionProps) {
  const category = useCategory(place.categoryId);
  const rowProps = {
    title: place.name,
    titleLineCount: 2,
    subtitle: category.name,
    leading: (
      <PlaceThumbnail categoryId={place.categoryId} photoId={place.photoIds[0] ?? null} size={48} />
    ),
    style: styles.option,
  };
  return (
    <View style={styles.card}>
      <Card contentStyle={styles.cardContent}>
        {isShared ? (
          <ListRow
            {...rowProps}
            trailing={<Badge icon="check" label="Shared" style={styles.badge} />}
          />
        ) : (
          <CheckboxRow {...rowProps} isChecked={isChecked} onChange={onChange} />
        )}
      </Card>
    </View>
  );
}

export function PlaceSelectionList({
  selectedIds,
  setSelected,
  header,
  ...listProps
}: PlaceSelection & ListContentProps): ReactNode {
  function renderRow({ item: row }: ListRenderItemInfo<SelectionRow>) {
    if (row.type === 'place') {
      return (
        <PlaceOption
          place={row.place}
          isShared={row.isShared}
          isChecked={selectedIds.has(row.place.id)}
          onChange={(isChecked) => setSelected([row.place.id], isChecked)}
        />
      );
    }
    const isAllSelected = row.unsharedIds.every((id) => selectedIds.has(id));
    const label = isAllSelected ? 'Deselect all' : 'Select all';
    return (
      <SectionTitle
        title={row.title}
        style={styles.heading}
        trailing={
          row.unsharedIds.length > 0 && (
            <Button
              variant="text"
              size="small"
              label={label}
              aria-label={`${label} in ${row.title}`}
              onPress={() => setSelected(row.unsharedIds, !isAllSelected)}
              style={styles.selectAll}
            />
          )
        }
      />
    );
  }

  return (
    <SectionedList
      {...listProps}
      renderItem={renderRow}
      header={<View style={styles.header}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  heading: { minHeight: layout.minTouchTarget + spacing.xs },
  selectAll: { marginRight: -spacing.sm },
  card: { paddingBottom: spacing.sm },
  cardContent: { padding: 0 },
  option: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  badge: { alignSelf: 'center' },
});

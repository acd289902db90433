import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, CategoryTile, Sheet, Touchable } from '@/components/ui';
import { useCategories, useViewerId } from '@/store';
import { radii, spacing, useIsLargeText, useTheme } from '@/theme';

import { NewCategorySheet } from './NewCategorySheet';

const MAX_CUSTOM_CATEGORY_COUNT = 50;

interface CategorySheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedId: string | null;
  onSelect: (categoryId: string) => void;
}

export function CategorySheet({
  isOpen,
  onClose,
  selectedId,
  onSelect,
}: CategorySheetProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const viewerId = useViewerId();
  const categories = useCategories().filter(({ ownerId }) => !ownerId || ownerId === viewerId);
  const [isCreating, setIsCreating] = useState(false);
  const customCount = categories.filter(({ ownerId }) => ownerId).length;

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title="Category">
        <View role="radiogroup" aria-label="Category" style={styles.grid}>
          {categories.map((category) => {
            const isSelected = category.id === selectedId;
            return (
              <Touchable
                key={category.id}
                role="radio"
                aria-label={category.name}
                aria-checked={isSelected}
                onPress={() => {
                  onClose();
                  onSelect(category.id);
                }}
                style={[
                  styles.option,
                  { width: isLargeText ? '50%' : '33.33%' },
                  isSelected && {
                    backgroundColor: colors.primaryContainer,
                    borderColor: colors.primary,
                  },
                ]}
              >
                <CategoryTile category={category} size={52} />
                <AppText variant="label" color="textHeading" isCentered numberOfLines={2}>
                  {category.name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        {customCount < MAX_CUSTOM_CATEGORY_COUNT ? (
          <Button
            variant="tonal"
            icon="plus"
            label="New category"
            onPress={() => {
              onClose();
              setIsCreating(true);
            }}
          />
        ) : (
          <AppText variant="caption" color="textSecondary" isCentered>
            {`You have ${MAX_CUSTOM_CATEGORY_COUNT} categories of your own, which is the limit.`}
          </AppText>
        )}
      </Sheet>
      <NewCategorySheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        categories={categories}
        onCreated={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.tile,
    outlineOffset: 0,
  },
});

import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import type { Category } from '@/api/types';
import {
  AppText,
  Banner,
  Button,
  FormTextField,
  IconButton,
  type IconName,
  Sheet,
} from '@/components/ui';
import { categoryNameSchema } from '@/domain/placeForm/schema';
import { collapseWhitespace, foldText } from '@/domain/text';
import { useDeferredSessionExpiry } from '@/hooks/useDeferredSessionExpiry';
import { useActions } from '@/store';
import { spacing } from '@/theme';

const ICON_OPTIONS: readonly { icon: IconName; label: string }[] = [
  { icon: 'star', label: 'Star' },
  { icon: 'bread-slice', label: 'Bread' },
  { icon: 'ice-cream', label: 'Ice cream' },
  { icon: 'glass-wine', label: 'Wine' },
  { icon: 'basket', label: 'Basket' },
  { icon: 'book-open-variant', label: 'Book' },
  { icon: 'palette', label: 'Palette' },
  { icon: 'drama-masks', label: 'Theatre masks' },
  { icon: 'music', label: 'Music' },
  { icon: 'movie-open', label: 'Film' },
  { icon: 'pine-tree', label: 'Tree' },
  { icon: 'beach', label: 'Beach' },
  { icon: 'hiking', label: 'Hiker' },
  { icon: 'tent', label: 'Tent' },
  { icon: 'swim', label: 'Swimmer' },
  { icon: 'hot-tub', label: 'Hot tub' },
  { icon: 'dumbbell', label: 'Dumbbell' },
  { icon: 'bike', label: 'Bicycle' },
  { icon: 'teddy-bear', label: 'Teddy bear' },
  { icon: 'paw', label: 'Paw' },
  { icon: 'content-cut', label: 'Scissors' },
  { icon: 'medical-bag', label: 'Medical bag' },
  { icon: 'wrench', label: 'Wrench' },
  { icon: 'briefcase', label: 'Briefcase' },
];

const newCategorySchema = v.object({ name: categoryNameSchema, icon: v.string() });

interface NewCategorySheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** A name that one of these already has selects it, and creates nothing. */
  categories: readonly Category[];
  onCreated: (categoryId: string) => void;
}

export function NewCategorySheet({
  isOpen,
  onClose,
  categories,
  onCreated,
}: NewCategorySheetProps): ReactNode {
  const { createCategory } = useActions();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { name: '', icon: 'star' },
    resolver: valibotResolver(newCategorySchema),
  });
  const { field: iconField } = useController({ control, name: 'icon' });
  useDeferredSessionExpiry(isOpen && formState.isDirty);

  function closeSheet(): void {
    onClose();
    reset();
  }

  const submitCategory = handleSubmit(async (values) => {
    const name = collapseWhitespace(values.name);
    const existingCategory = categories.find(
      (category) => foldText(category.name) === foldText(name),
    );
    const categoryId = existingCategory?.id ?? (await createCategory({ name, icon: values.icon }));
    if (!categoryId) {
      setError('root', { message: 'The category wasn’t saved. Free some space and try again.' });
      return;
    }
    closeSheet();
    onCreated(categoryId);
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="New category"
      hasUnsavedInput={formState.isDirty}
      footer={
        <Button label="Add category" isLoading={formState.isSubmitting} onPress={submitCategory} />
      }
    >
      {formState.errors.root?.message ? (
        <Banner variant="error" message={formState.errors.root.message} />
      ) : null}
      <FormTextField
        control={control}
        name="name"
        label="Category name"
        placeholder="Sauna, bakery, playground…"
        enterKeyHint="done"
      />
      <AppText variant="label" color="textHeading">
        Icon
      </AppText>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {ICON_OPTIONS.map(({ icon, label }) => (
          <View key={icon} style={styles.cell}>
            <IconButton
              role="radio"
              aria-checked={icon === iconField.value}
              variant={icon === iconField.value ? 'filled' : 'tonal'}
              icon={icon}
              label={label}
              onPress={() => iconField.onChange(icon)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '16.66%', alignItems: 'center' },
});

import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, FormTextField, SectionTitle } from '@/components/ui';
import { MAX_PRIVATE_NOTES_LENGTH } from '@/domain/placeForm/schema';
import type { PlaceFormValues } from '@/domain/placeForm/values';
import { spacing } from '@/theme';

import { TagField } from './TagField';

const DETAILS = [
  { name: 'tags', label: 'Tags' },
  { name: 'phone', label: 'Phone' },
  { name: 'website', label: 'Website' },
  { name: 'notes', label: 'Private notes' },
] as const;

type DetailName = (typeof DETAILS)[number]['name'];

/** The optional fields. Each is a chip until the user asks for it or it gets a value. */
export function DetailFields(): ReactNode {
  const { control } = useFormContext<PlaceFormValues>();
  const values = useWatch({ control, name: DETAILS.map(({ name }) => name) });
  const [visibleNames, setVisibleNames] = useState<DetailName[]>([]);
  const [requestedName, setRequestedName] = useState<DetailName | null>(null);

  const hiddenDetails = DETAILS.filter(({ name }) => !visibleNames.includes(name));
  // State rather than a derived value, so that a field stays when the user clears it.
  const filledNames = DETAILS.filter((_, index) => values[index]?.length).map(({ name }) => name);
  if (filledNames.some((name) => !visibleNames.includes(name))) {
    setVisibleNames([...new Set([...visibleNames, ...filledNames])]);
  }

  function revealField(name: DetailName): void {
    setVisibleNames([...visibleNames, name]);
    setRequestedName(name);
  }

  return (
    <>
      <SectionTitle title="Details" detail="Optional" style={styles.title} />
      {visibleNames.includes('tags') && <TagField autoFocus={requestedName === 'tags'} />}
      {visibleNames.includes('phone') && (
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          icon="phone-outline"
          placeholder="Number to call"
          inputMode="tel"
          autoComplete="off"
          autoFocus={requestedName === 'phone'}
        />
      )}
      {visibleNames.includes('website') && (
        <FormTextField
          control={control}
          name="website"
          label="Website"
          icon="web"
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          autoFocus={requestedName === 'website'}
        />
      )}
      {visibleNames.includes('notes') && (
        <FormTextField
          control={control}
          name="notes"
          label="Private notes"
          placeholder="Who to ask for, the door code…"
          hint="Only you can read these."
          characterLimit={MAX_PRIVATE_NOTES_LENGTH}
          multiline
          autoFocus={requestedName === 'notes'}
        />
      )}
      {hiddenDetails.length > 0 && (
        <View style={styles.chips}>
          {hiddenDetails.map(({ name, label }) => (
            <Chip
              key={name}
              icon="plus"
              label={label}
              aria-label={`Add ${label.toLowerCase()}`}
              onPress={() => revealField(name)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});

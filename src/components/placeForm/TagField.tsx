import { useMemo, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, TextField } from '@/components/ui';
import { getTagsError, MAX_TAG_COUNT } from '@/domain/placeForm/schema';
import { rankOwnTags } from '@/domain/placeForm/suggestions';
import { mergeTags, type PlaceFormValues } from '@/domain/placeForm/values';
import { foldText } from '@/domain/text';
import { normalizeTag } from '@/domain/typedInput';
import { usePlaces, useViewerId } from '@/store';
import { spacing } from '@/theme';

const MAX_SUGGESTION_COUNT = 8;

/** A comma or the return key turns the typed text into chips. Suggests the viewer's own tags. */
export function TagField({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const { control, setValue, setError, clearErrors } = useFormContext<PlaceFormValues>();
  const tags = useWatch({ control, name: 'tags' });
  const { field, fieldState } = useController({ control, name: 'tagInput' });
  const { ref: registerInput, value: tagInput } = field;
  const places = usePlaces();
  const viewerId = useViewerId();
  const ownTags = useMemo(() => rankOwnTags(places, viewerId), [places, viewerId]);

  const typedTag = foldText(normalizeTag(tagInput));
  const suggestions = ownTags
    .filter((tag) => !tags.includes(tag) && foldText(tag).includes(typedTag))
    .slice(0, MAX_SUGGESTION_COUNT);

  function updateTags(nextTags: string[], nextInput: string): void {
    setValue('tags', nextTags);
    setValue('tagInput', nextInput);
    clearErrors('tagInput');
  }

  function addTags(text: string): void {
    const nextTags = mergeTags(tags, text);
    const message = getTagsError(nextTags);
    if (message) {
      setValue('tagInput', text);
      setError('tagInput', { message });
    } else {
      updateTags(nextTags, '');
    }
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={registerInput}
        label="Tags"
        icon="tag-outline"
        placeholder="Add a tag"
        value={tagInput}
        error={fieldState.error?.message}
        autoCapitalize="none"
        autoComplete="off"
        autoFocus={autoFocus}
        enterKeyHint="done"
        submitBehavior="submit"
        // react-native-web does not read `submitBehavior`.
        blurOnSubmit={false}
        onChangeText={(text) => (text.endsWith(',') ? addTags(text) : updateTags(tags, text))}
        onSubmitEditing={() => addTags(tagInput)}
      />
      {tags.length > 0 && (
        <View style={styles.chips}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              role="button"
              isSelected
              label={tag}
              aria-label={`Remove tag ${tag}`}
              trailingIcon="close"
              onPress={() =>
                updateTags(
                  tags.filter((other) => other !== tag),
                  tagInput,
                )
              }
            />
          ))}
        </View>
      )}
      {suggestions.length > 0 && tags.length < MAX_TAG_COUNT && (
        <ChipRow>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              icon="pound"
              label={tag}
              aria-label={`Add tag ${tag}`}
              onPress={() => updateTags([...tags, tag], '')}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

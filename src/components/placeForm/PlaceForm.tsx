import { useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { Place } from '@/api/types';
import { Button, FormScreen, FormTextField, StackHeader } from '@/components/ui';
import type { PlaceFormValues } from '@/domain/placeForm/values';
import { MAX_NOTE_LENGTH } from '@/domain/typedInput';
import { useNoteHint } from '@/hooks/likeIns/useNoteHint';
import { useFormPhotos } from '@/hooks/placeForm/useFormPhotos';
import { usePinPosition } from '@/hooks/placeForm/usePinPosition';
import type { PlaceFormMethods } from '@/hooks/placeForm/usePlaceForm';
import { useSubmitPlaceForm } from '@/hooks/placeForm/useSubmitPlaceForm';
import { useVenue } from '@/hooks/venues/useVenues';
import { spacing } from '@/theme';

import { CoverEditor } from './CoverEditor';
import { DetailFields } from './DetailFields';
import { LocationFields } from './LocationFields';
import { NearbyPicker } from './NearbyPicker';
import { VisibilitySelector } from './VisibilitySelector';

interface PlaceFormProps {
  form: PlaceFormMethods;
  title: string;
  saveLabel: string;
  /** The place being edited, kept current. It supplies the saved photos and shares. */
  place?: Place;
  /** Resolves with false when nothing was stored and the form must stay open. */
  onSave: (values: PlaceFormValues) => Promise<boolean>;
  /** Shown below the name, so that it never moves that field as the user types. */
  notice?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function PlaceForm({
  form,
  title,
  saveLabel,
  place,
  onSave,
  notice,
  children,
}: PlaceFormProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const locationOffsetRef = useRef(0);
  const pin = usePinPosition(form);
  const noteHint = useNoteHint(useVenue(place?.id));
  const formPhotos = useFormPhotos(form, place);
  const { submitForm, isSaving } = useSubmitPlaceForm({ form, onSave, onPinNeeded: scrollToPin });

  function scrollToPin(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: locationOffsetRef.current - spacing.xl });
  }

  const footer = (
    <View style={styles.footer}>
      <VisibilitySelector sharedWith={place?.sharedWith ?? []} style={styles.visibility} />
      <Button
        label={saveLabel}
        isLoading={isSaving}
        isDisabled={formPhotos.isPreparing}
        onPress={submitForm}
        style={styles.save}
      />
    </View>
  );

  return (
    <FormProvider {...form}>
      <FormScreen header={<StackHeader title={title} />} footer={footer} scrollRef={scrollRef}>
        <View
          style={styles.group}
          onLayout={({ nativeEvent: { layout } }) => {
            locationOffsetRef.current = layout.y + layout.height + spacing.lg;
          }}
        >
          <NearbyPicker pin={pin} />
          <CoverEditor {...formPhotos} />
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            placeholder="What’s it called?"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('likeInNote')}
          />
          {!isSaving && notice}
          <FormTextField
            control={form.control}
            name="likeInNote"
            label="What should friends know?"
            placeholder="What to order, when to go…"
            hint={noteHint}
            characterLimit={MAX_NOTE_LENGTH}
            multiline
            style={styles.note}
          />
        </View>
        <LocationFields pin={pin} />
        <DetailFields />
        {children}
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  note: { minHeight: 72 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  visibility: { flexGrow: 1, maxWidth: '100%' },
  save: { flexGrow: 3, maxWidth: '100%' },
});

import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  DISCARD_CHANGES_OPTIONS,
  Icon,
  Sheet,
  TextField,
  useConfirm,
} from '@/components/ui';
import { getNoteError } from '@/domain/fieldSchemas';
import { MAX_NOTE_LENGTH } from '@/domain/typedInput';
import { useLikeInActions } from '@/hooks/likeIns/useLikeInActions';
import { useNoteHint } from '@/hooks/likeIns/useNoteHint';
import { useDeferredSessionExpiry } from '@/hooks/useDeferredSessionExpiry';
import { useVenue } from '@/hooks/venues/useVenues';
import { spacing } from '@/theme';

interface NoteSheetProps {
  placeId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Edits the viewer's note on the venue that holds `placeId`. Remount it for each use. */
export function NoteSheet({ placeId, isOpen, onClose }: NoteSheetProps): ReactNode {
  const venue = useVenue(placeId);
  const noteHint = useNoteHint(venue);
  const confirm = useConfirm();
  const { saveNote } = useLikeInActions();
  const inputRef = useRef<TextInput>(null);
  const [initialNote] = useState(venue?.viewerLikeIn?.note ?? '');
  const [note, setNote] = useState(initialNote);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const isEditing = initialNote !== '';
  const hasUnsavedInput = note.trim() !== initialNote;
  const noteError = getNoteError(note);
  useDeferredSessionExpiry(isOpen && hasUnsavedInput);

  async function submitNote(text: string): Promise<void> {
    if (!venue) return;
    const isSaved = await saveNote(venue, text);
    setHasSaveFailed(!isSaved);
    if (isSaved) onClose();
  }

  async function skipNote(): Promise<void> {
    if (!hasUnsavedInput || (await confirm(DISCARD_CHANGES_OPTIONS))) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onOpened={() => inputRef.current?.focus()}
      title="What should friends know?"
      hasUnsavedInput={hasUnsavedInput}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={isEditing ? 'Remove note' : 'Not now'}
            onPress={isEditing ? () => submitNote('') : skipNote}
          />
          <Button
            label="Save note"
            isDisabled={!venue || noteError !== undefined}
            onPress={() => submitNote(note)}
          />
        </ButtonRow>
      }
    >
      {venue && (
        <View style={styles.subject}>
          <Icon name="heart" size={20} color="likeIn" />
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.subjectName}>
            {venue.places.find(({ id }) => id === placeId)?.name}
          </AppText>
        </View>
      )}
      {!venue && (
        <Banner
          variant="warning"
          title="No longer shared"
          message="You can’t see this place any more, so the note can’t be saved."
        />
      )}
      {hasSaveFailed && (
        <Banner variant="error" message="Your note wasn’t saved. Free some space and try again." />
      )}
      <TextField
        ref={inputRef}
        label="Your note"
        isLabelHidden
        multiline
        value={note}
        onChangeText={setNote}
        placeholder="What to order, when to go, where to sit…"
        hint={noteHint}
        error={noteError}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subject: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subjectName: { flex: 1 },
});

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCodeMessage } from '@/api/errorMessages';
import { AppText, Button, Icon, useConfirm } from '@/components/ui';
import { useActions, useCategoriesById, useLocalPhotoUri, type Draft } from '@/store';
import { radii, spacing, useTheme } from '@/theme';

import { describeDiscard, DRAFT_KINDS, listDraftFields } from './describeDraft';

const THUMBNAIL_SIZE = 48;

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { colors } = useTheme();
  const confirm = useConfirm();
  const { resendDraft, discardDraft } = useActions();
  const { operation } = draft;
  const photoUri = useLocalPhotoUri('photoId' in operation ? operation.photoId : undefined);
  const fields = listDraftFields(draft, useCategoriesById());
  const kind = DRAFT_KINDS[operation.type];
  const placeName = draft.placeName ?? 'Deleted place';

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Discard this ${kind.label.toLowerCase()}?`,
      message: describeDiscard(draft),
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft(draft.id);
  }

  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <View style={styles.header}>
        <View style={[styles.thumbnail, { backgroundColor: colors.primaryContainer }]}>
          {photoUri ? (
            <Image source={{ uri: photoUri }} alt="" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name={kind.icon} size={24} color="primary" />
          )}
        </View>
        <View style={styles.title}>
          <AppText variant="cardTitle">{placeName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {kind.label}
          </AppText>
        </View>
      </View>
      <AppText variant="label" color="error">
        {getErrorCodeMessage(draft.errorCode)}
      </AppText>
      {fields.map(({ label, text }) => (
        <View key={label}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      <View style={styles.actions}>
        <Button
          variant="destructiveText"
          size="small"
          label="Discard"
          aria-label={`Discard: ${kind.label}, ${placeName}`}
          onPress={confirmDiscard}
        />
        <Button
          size="small"
          label="Try again"
          aria-label={`Try again: ${kind.label}, ${placeName}`}
          onPress={() => resendDraft(draft.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});

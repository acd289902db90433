import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { createExcerpt, type QueryTerms } from '@/domain/search';
import { radii, spacing, useTheme } from '@/theme';

import { HighlightedText } from './HighlightedText';

/** Shortened by length, not by line count, so that the author and the match always show. */
const MAX_EXCERPT_LENGTH = 120;

interface NoteQuoteProps {
  text: string;
  authorName: string;
  /** The words to highlight. */
  terms?: QueryTerms;
}

export function NoteQuote({ text, authorName, terms = [] }: NoteQuoteProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primaryContainer }]}>
      <AppText style={styles.text}>
        “<HighlightedText text={createExcerpt(text, terms, MAX_EXCERPT_LENGTH)} terms={terms} />”{' '}
        <AppText variant="label" color="primary">
          {authorName}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderTopLeftRadius: spacing.xs,
  },
  text: { fontSize: 14, lineHeight: 20 },
});

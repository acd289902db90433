import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui';
import { createExcerpt, type QueryTerms } from '@/domain/search';

import { HighlightedText } from './HighlightedText';
import { SpeechBubble } from './SpeechBubble';

/** Shortened by length, not by line count, so that the author and the match always show. */
const MAX_EXCERPT_LENGTH = 120;

interface NoteQuoteProps {
  text: string;
  authorName: string;
  /** The words to highlight. */
  terms?: QueryTerms;
}

export function NoteQuote({ text, authorName, terms = [] }: NoteQuoteProps): ReactNode {
  return (
    <SpeechBubble>
      <AppText style={styles.text}>
        “<HighlightedText text={createExcerpt(text, terms, MAX_EXCERPT_LENGTH)} terms={terms} />”{' '}
        <AppText variant="label" color="primary">
          {authorName}
        </AppText>
      </AppText>
    </SpeechBubble>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 14, lineHeight: 20 },
});

import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { findHighlightRanges, type QueryTerms } from '@/domain/search';
import { fonts, useTheme } from '@/theme';

/** Renders `text` with the matches of `terms` marked. It must be a child of a text element. */
export function HighlightedText({ text, terms }: { text: string; terms: QueryTerms }): ReactNode {
  const { colors } = useTheme();
  const ranges = findHighlightRanges(text, terms);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text
            style={[styles.match, { color: colors.onHighlight, backgroundColor: colors.highlight }]}
          >
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges[ranges.length - 1]?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fonts.bold },
});

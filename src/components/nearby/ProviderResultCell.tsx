import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProviderPlace } from '@/api/types';
import { gridStyles, useGridColumnCount } from '@/components/lists/cardGrid';
import { Card, Divider } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';

import { ProviderResultRow } from './ProviderResultRow';

interface ProviderResultCellProps {
  result: ProviderPlace;
  isFirst: boolean;
  isLast: boolean;
}

/** In a grid each result is a card. In one column the results are the rows of a single card. */
export const ProviderResultCell = memo(function ProviderResultCell({
  result,
  isFirst,
  isLast,
}: ProviderResultCellProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const row = (
    <ProviderResultRow
      result={result}
      onSelect={(providerPlace) => navigation.navigate('AddPlace', { providerPlace })}
      style={styles.fill}
    />
  );

  if (useGridColumnCount() > 1) {
    return (
      <View style={gridStyles.card}>
        <Card style={styles.fill} contentStyle={[styles.content, styles.first, styles.last]}>
          {row}
        </Card>
      </View>
    );
  }
  return (
    <View style={gridStyles.fullWidth}>
      <View
        style={[
          styles.content,
          { backgroundColor: colors.surface },
          isFirst && styles.first,
          isLast && styles.last,
        ]}
      >
        {row}
        {!isLast && <Divider />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.md },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, paddingTop: 2 },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    paddingBottom: 2,
  },
});

import type { ReactNode } from 'react';

import { AppText, Chip, ChipRow } from '@/components/ui';
import type { GroupingMode } from '@/domain/venueGroups';
import { usePlaceFilters } from '@/hooks/places/usePlaceFilters';

const OPTIONS: { mode: GroupingMode; label: string }[] = [
  { mode: 'category', label: 'Category' },
  { mode: 'city', label: 'City' },
  { mode: 'friend', label: 'Friend' },
];

/** Pressing the selected chip turns grouping off. */
export function GroupingChips(): ReactNode {
  const { groupingMode, setGroupingMode } = usePlaceFilters();
  return (
    <ChipRow>
      <AppText variant="caption" color="textSecondary">
        Group by
      </AppText>
      {OPTIONS.map(({ mode, label }) => (
        <Chip
          key={mode}
          label={label}
          aria-label={`Group by ${label}`}
          isSelected={mode === groupingMode}
          onPress={() => setGroupingMode(mode === groupingMode ? null : mode)}
        />
      ))}
    </ChipRow>
  );
}

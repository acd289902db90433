import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl, type SegmentOption } from '@/components/ui';
import type { PlaceScope } from '@/domain/venues';
import { usePlaceFilters } from '@/hooks/places/usePlaceFilters';

const SCOPE_OPTIONS: SegmentOption<PlaceScope>[] = [
  { value: 'mine', label: 'Mine' },
  { value: 'friends', label: 'Friends’' },
  { value: 'all', label: 'All' },
];

interface PlaceScopeControlProps {
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PlaceScopeControl(props: PlaceScopeControlProps): ReactNode {
  const { scope, setScope } = usePlaceFilters();
  return (
    <SegmentedControl
      {...props}
      label="Whose places"
      options={SCOPE_OPTIONS}
      value={scope}
      onChange={setScope}
    />
  );
}

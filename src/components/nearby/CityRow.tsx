import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import type { CityOption } from '@/domain/cityOptions';

interface CityRowProps {
  city: CityOption;
  onSelect: (city: CityOption) => void;
}

export function CityRow({ city, onSelect }: CityRowProps): ReactNode {
  return (
    <ListRow
      icon={city.hasPicks ? 'map-marker-star-outline' : 'city-variant-outline'}
      title={city.title}
      subtitle={city.description}
      onPress={() => onSelect(city)}
    />
  );
}

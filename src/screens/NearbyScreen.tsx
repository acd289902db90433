import { useState, type ReactNode } from 'react';

import { InboxBell } from '@/components/inbox/InboxBell';
import { CitySearchSheet } from '@/components/nearby/CitySearchSheet';
import { NearbyList } from '@/components/nearby/NearbyList';
import { OriginButton } from '@/components/nearby/OriginButton';
import { OriginPrompt } from '@/components/nearby/OriginPrompt';
import { Screen, SearchField, useCollapsingHeader, WaveHeader } from '@/components/ui';
import { useNearbyFilters } from '@/hooks/nearby/useNearbyFilters';
import { useNearbyOrigin } from '@/hooks/nearby/useNearbyOrigin';
import { layout } from '@/theme';

export function NearbyScreen(): ReactNode {
  const { origin, isLocating, label, chooseCity, chooseCurrentPosition } = useNearbyOrigin();
  const filters = useNearbyFilters();
  const { collapseProgress, onScroll } = useCollapsingHeader();
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const openCitySheet = () => setIsCitySheetOpen(true);

  return (
    <Screen
      header={
        <WaveHeader
          title="Nearby"
          subtitle={<OriginButton label={label} onPress={openCitySheet} />}
          right={<InboxBell />}
          search={
            (origin || isLocating) && (
              <SearchField
                label="Search nearby"
                placeholder="Sushi, coffee, terrace…"
                value={filters.query}
                onChangeText={filters.setQuery}
              />
            )
          }
          collapseProgress={origin ? collapseProgress : undefined}
          maxWidth={layout.maxGridWidth}
        />
      }
    >
      {origin ? (
        <NearbyList
          origin={origin}
          filters={filters}
          onSelectCity={chooseCity}
          onSearchCities={openCitySheet}
          onScroll={onScroll}
        />
      ) : (
        <OriginPrompt
          isLocating={isLocating}
          onSelectCity={chooseCity}
          onSearchCities={openCitySheet}
        />
      )}
      <CitySearchSheet
        isOpen={isCitySheetOpen}
        onClose={() => setIsCitySheetOpen(false)}
        onSelect={chooseCity}
        onUseLocation={chooseCurrentPosition}
      />
    </Screen>
  );
}

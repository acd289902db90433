import { useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import {
  AppText,
  Banner,
  EmptyState,
  ListRow,
  SearchField,
  SectionTitle,
  Sheet,
  SkeletonRows,
} from '@/components/ui';
import { listCityOptions, type CityOption } from '@/domain/cityOptions';
import { useCitiesWithPicks } from '@/hooks/nearby/useCitiesWithPicks';
import { useCitySearch } from '@/hooks/nearby/useCitySearch';

import { CityRow } from './CityRow';

interface CitySearchProps {
  onClose: () => void;
  /** Called after `onClose`. */
  onSelect: (city: CityOption) => void;
  /** Adds an "Around you" row. Called after `onClose`. */
  onUseLocation?: () => void;
}

/** Searches the world's cities. Those where friends have picks come first, also offline. */
export function CitySearchSheet({
  isOpen,
  title = 'Choose a city',
  ...searchProps
}: CitySearchProps & { isOpen: boolean; title?: string }): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const hasSuggestions = useCitiesWithPicks().length > 0;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={searchProps.onClose}
      onOpened={hasSuggestions ? undefined : () => inputRef.current?.focus()}
      title={title}
      isFullHeight
    >
      <CitySearch {...searchProps} inputRef={inputRef} />
    </Sheet>
  );
}

function CitySearch({
  onClose,
  onSelect,
  onUseLocation,
  inputRef,
}: CitySearchProps & { inputRef: Ref<TextInput> }) {
  const [query, setQuery] = useState('');
  const citiesWithPicks = useCitiesWithPicks();
  const search = useCitySearch(query);
  const options = listCityOptions(query, citiesWithPicks, search.data ?? []);
  const isIdle = search.status === 'idle';

  function selectCity(city: CityOption): void {
    onClose();
    onSelect(city);
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        label="Search cities"
        placeholder="Any city in the world"
        value={query}
        onChangeText={setQuery}
        isOutlined
      />
      {isIdle && onUseLocation && (
        <ListRow
          icon="crosshairs-gps"
          title="Around you"
          subtitle="Use your current location"
          onPress={() => {
            onClose();
            onUseLocation();
          }}
        />
      )}
      {isIdle && options.length > 0 && <SectionTitle title="Where friends have picks" />}
      <View>
        {options.map((city) => (
          <CityRow key={city.key} city={city} onSelect={selectCity} />
        ))}
      </View>
      {isIdle && options.length === 0 && (
        <AppText color="textSecondary" isCentered>
          Type a city’s local or English name.
        </AppText>
      )}
      {search.status === 'loading' && <SkeletonRows label="Searching cities" rowCount={2} />}
      {search.status === 'offline' && (
        <Banner
          variant="offline"
          title="Needs a connection"
          message="Go online to search all cities."
          action={{ label: 'Try again', onPress: search.retry }}
        />
      )}
      {search.status === 'error' && (
        <Banner
          variant="error"
          message={getErrorMessage(search.error)}
          action={{ label: 'Try again', onPress: search.retry }}
        />
      )}
      {search.status === 'success' && options.length === 0 && (
        <EmptyState
          isCompact
          illustration="search"
          title="No city found"
          message="Check the spelling, or try a larger town close by."
        />
      )}
    </>
  );
}

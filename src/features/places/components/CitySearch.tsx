import AddLocationIcon from '@material-symbols/svg-400/rounded/add_location_alt.svg';
import SearchOffIcon from '@material-symbols/svg-400/rounded/search_off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CityTable,
  listLargestCities,
  type Locality,
  searchCities,
  searchCustomLocalities,
} from '@/domain/places';
import { usePlaceSelection } from '@/features/places/use-places';
import { useDeviceTimeZone } from '@/platform';
import { Divider, EmptyView, IconCircle, ListRow } from '@/shared/ui';

import { CityListSkeleton } from './CityListSkeleton';
import { CityRow } from './CityRow';
import { CitySuggestions } from './CitySuggestions';
import { SearchList } from './SearchList';

type Props = {
  /** `undefined` while it loads. */
  table: CityTable | undefined;
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (locality: Locality) => void;
  onEnterCoordinates: () => void;
};

const SUGGESTION_COUNT = 10;

export function CitySearch({ table, query, onChangeQuery, onSelect, onEnterCoordinates }: Props): ReactElement {
  const { t } = useTranslation();
  const deviceTimeZone = useDeviceTimeZone();
  const isQueryEmpty = query.trim() === '';
  const savedPlaces = usePlaceSelection((selection) => selection.savedPlaces);
  const matches = table ? [...searchCustomLocalities(savedPlaces, query), ...searchCities(table, query)] : [];

  function renderPlaceholder(): ReactElement {
    if (!table) return <CityListSkeleton />;
    if (isQueryEmpty)
      return (
        <CitySuggestions cities={listLargestCities(table, deviceTimeZone, SUGGESTION_COUNT)} onSelect={onSelect} />
      );
    return (
      <EmptyView
        icon={SearchOffIcon}
        title={t('places.picker.noMatchTitle')}
        message={t('places.picker.noMatchMessage')}
        action={{ label: t('places.coordinates.title'), onPress: onEnterCoordinates }}
      />
    );
  }

  const coordinatesLink = (
    <>
      <Divider />
      <ListRow
        title={t('places.coordinates.title')}
        subtitle={t('places.picker.missingTown')}
        actionColor="accent"
        leading={<IconCircle icon={AddLocationIcon} tone="accent" />}
        onPress={onEnterCoordinates}
      />
    </>
  );

  return (
    <SearchList
      label={t('places.picker.search')}
      query={query}
      onChangeQuery={onChangeQuery}
      data={matches}
      keyExtractor={({ id, name }) => `${id} ${name}`}
      renderItem={({ item }) => (
        <CityRow locality={item} isSaved={savedPlaces.some(({ id }) => id === item.id)} onSelect={onSelect} />
      )}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={table && (isQueryEmpty || matches.length > 0) ? coordinatesLink : undefined}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { City, Locality } from '@/domain/places';
import { usePlaceSelection } from '@/features/places/use-places';
import { RowList, Text } from '@/shared/ui';

import { CityRow } from './CityRow';

type Props = { cities: City[]; onSelect: (locality: Locality) => void };

/** What the picker offers before a search: the saved places, then those of `cities` that are not saved. */
export function CitySuggestions({ cities, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const savedPlaces = usePlaceSelection((selection) => selection.savedPlaces);
  const unsavedCities = cities.filter((city) => !savedPlaces.some(({ name }) => name === city.name));
  const sections = [
    { title: t('places.saved.title'), localities: savedPlaces, isSaved: true },
    { title: t('places.picker.largestCities'), localities: unsavedCities, isSaved: false },
  ].filter(({ localities }) => localities.length > 0);

  return (
    <View>
      {sections.map(({ title, localities, isSaved }) => (
        <View key={title} style={styles.section}>
          <Text role="heading" variant="caption" weight="medium" color="textMuted">
            {title}
          </Text>
          <RowList>
            {localities.map((locality) => (
              <CityRow key={locality.id} locality={locality} isSaved={isSaved} onSelect={onSelect} />
            ))}
          </RowList>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 16 },
});

import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import LocationCityIcon from '@material-symbols/svg-400/rounded/location_city.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrentLocationRow } from '@/features/places/components/CurrentLocationRow';
import { DefaultPlacePicker } from '@/features/places/components/DefaultPlacePicker';
import { SavedPlaceRow } from '@/features/places/components/SavedPlaceRow';
import { usePlaceSelection } from '@/features/places/use-places';
import { BackHeader, Button, EmptyView, RowCard, Screen, ScrollBody, SectionTitle, useWriteGuard } from '@/shared/ui';

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const savedPlaces = usePlaceSelection((selection) => selection.savedPlaces);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = { label: t('places.saved.add'), icon: AddIcon, onPress: () => setIsPickerOpen(true) };

  return (
    <Screen>
      <BackHeader title={t('places.title')} />
      <ScrollBody>
        <RowCard>
          <CurrentLocationRow guardWrite={guardWrite} />
        </RowCard>
        {savedPlaces.length === 0 ? (
          <EmptyView
            icon={LocationCityIcon}
            title={t('places.saved.emptyTitle')}
            message={t('places.saved.emptyMessage')}
            action={addAction}
          />
        ) : (
          <>
            <SectionTitle>{t('places.saved.title')}</SectionTitle>
            <View role="radiogroup" aria-label={t('places.defaultPlace')}>
              <RowCard>
                {savedPlaces.map((place) => (
                  <SavedPlaceRow key={place.id} place={place} />
                ))}
              </RowCard>
            </View>
            <Button variant="secondary" {...addAction} />
          </>
        )}
      </ScrollBody>
      {isPickerOpen && <DefaultPlacePicker guardWrite={guardWrite} onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}

import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import MyLocationIcon from '@material-symbols/svg-400/rounded/my_location.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationRequest } from '@/features/places/use-location';
import { useAppNavigation } from '@/shared/navigation';
import { Button, EmptyView, IconCircle, ListRow, RowCard, useWriteGuard } from '@/shared/ui';

import { DefaultPlacePicker } from './DefaultPlacePicker';

/** Stands in for almanac content until there is a place. The full size needs a `LocationBanner` for its failures. */
export function PlacePrompt({ size }: { size: 'compact' | 'full' }): ReactElement {
  return size === 'compact' ? <CompactPrompt /> : <FullPrompt />;
}

function CompactPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowCard>
      <ListRow
        title={t('places.prompt.title')}
        subtitle={t('places.prompt.message')}
        actionColor="accent"
        leading={<IconCircle icon={LocationIcon} tone="accent" />}
        onPress={() => navigation.navigate('Places')}
      />
    </RowCard>
  );
}

function FullPrompt(): ReactElement {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { requestLocation, isLocating } = useLocationRequest(guardWrite);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <EmptyView
      icon={LocationIcon}
      title={t('places.prompt.title')}
      message={t('places.prompt.message')}
      action={{ label: t('places.chooseCity'), onPress: () => setIsPickerOpen(true) }}
    >
      <Button
        variant="text"
        icon={MyLocationIcon}
        label={t('places.location.use')}
        isBusy={isLocating}
        onPress={requestLocation}
      />
      {isPickerOpen && <DefaultPlacePicker guardWrite={guardWrite} onClose={() => setIsPickerOpen(false)} />}
    </EmptyView>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAtCurrentLocation } from '@/domain/places';
import { useActivePlaceName, usePlaceSelection } from '@/features/places/use-places';
import { useAppNavigation } from '@/shared/navigation';
import { ListRow } from '@/shared/ui';

export function DefaultPlaceSettingRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const placeName = useActivePlaceName() ?? t('places.notSet');
  const isCurrent = usePlaceSelection(isAtCurrentLocation);
  return (
    <ListRow
      title={t('places.defaultPlace')}
      value={isCurrent ? t('places.location.current') : placeName}
      onPress={() => navigation.navigate('Places')}
    />
  );
}

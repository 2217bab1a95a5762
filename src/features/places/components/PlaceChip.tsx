import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import MyLocationIcon from '@material-symbols/svg-400/rounded/my_location.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAtCurrentLocation } from '@/domain/places';
import { useActivePlaceName, usePlaceSelection } from '@/features/places/use-places';
import { useAppNavigation } from '@/shared/navigation';
import { Chip } from '@/shared/ui';

/** Names the active place and opens the Places screen. */
export function PlaceChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = useActivePlaceName() ?? t('places.notSet');
  const isCurrent = usePlaceSelection(isAtCurrentLocation);
  return (
    <Chip
      icon={isCurrent ? MyLocationIcon : LocationIcon}
      iconColor={isCurrent ? 'accent' : undefined}
      label={label}
      accessibilityLabel={`${label}, ${t(isCurrent ? 'places.location.current' : 'places.change')}`}
      onPress={() => navigation.navigate('Places')}
    />
  );
}

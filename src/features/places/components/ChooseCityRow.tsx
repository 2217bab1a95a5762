import CheckCircleIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLocality, getDefaultPlace, getLocationName } from '@/domain/places';
import type { WriteGuard } from '@/features/places/use-location';
import { usePlaceSelection } from '@/features/places/use-places';
import { useLanguage } from '@/shared/i18n';
import { Icon, IconCircle, ListRow } from '@/shared/ui';

import { DefaultPlacePicker } from './DefaultPlacePicker';

/** Opens the picker for the default place, and shows that place once it is chosen. */
export function ChooseCityRow({ guardWrite }: { guardWrite: WriteGuard }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const place = usePlaceSelection(getDefaultPlace);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        title={place ? getLocationName(place, language) : t('places.chooseCity')}
        subtitle={place ? describeLocality(place, language) : t('places.firstLaunch.cityHint')}
        leading={<IconCircle icon={LocationIcon} tone="sun" />}
        trailing={place && <Icon source={CheckCircleIcon} size={20} color="accent" />}
        hasChevron={place === null}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <DefaultPlacePicker guardWrite={guardWrite} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

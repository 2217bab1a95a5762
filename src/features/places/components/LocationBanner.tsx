import MyLocationIcon from '@material-symbols/svg-400/rounded/my_location.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isFollowingDevice } from '@/domain/places';
import { useLocationRequest } from '@/features/places/use-location';
import { useActivePlaceName, usePlaceSelection } from '@/features/places/use-places';
import { Banner, useWriteGuard } from '@/shared/ui';

import { DefaultPlacePicker } from './DefaultPlacePicker';
import { LocationFailureBanner } from './LocationFailureBanner';

/** Shown while the almanac depends on the device's location and cannot get it. */
export function LocationBanner(): ReactElement {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { requestLocation, isLocating } = useLocationRequest(guardWrite);
  const failure = usePlaceSelection((selection) => (isFollowingDevice(selection) ? selection.locationFailure : null));
  const lastPlaceName = useActivePlaceName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const alternatives = [{ label: t('places.location.useSavedCity'), onPress: () => setIsPickerOpen(true) }];

  return (
    <>
      {failure && isLocating && (
        <Banner icon={MyLocationIcon} message={t('places.location.locating')} actions={alternatives} />
      )}
      {failure && !isLocating && (
        <LocationFailureBanner
          failure={failure}
          note={lastPlaceName ? t('places.location.lastKnown', { place: lastPlaceName }) : undefined}
          alternatives={alternatives}
          onRetry={requestLocation}
        />
      )}
      {isPickerOpen && <DefaultPlacePicker guardWrite={guardWrite} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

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
  const cityAction = { label: t('places.location.useSavedCity'), onPress: () => setIsPickerOpen(true) };
  const requestAction = { label: t('places.location.allow'), onPress: requestLocation };
  // A one-time grant expires as `denied`. Without a last place, `PlacePrompt` already offers the request.
  const offersRequest = failure === 'denied' && lastPlaceName !== null;

  return (
    <>
      {failure && isLocating && (
        <Banner icon={MyLocationIcon} message={t('places.location.locating')} actions={[cityAction]} />
      )}
      {failure && !isLocating && (
        <LocationFailureBanner
          failure={failure}
          note={lastPlaceName ? t('places.location.lastKnown', { place: lastPlaceName }) : undefined}
          alternatives={offersRequest ? [cityAction, requestAction] : [cityAction]}
          onRetry={requestLocation}
        />
      )}
      {isPickerOpen && <DefaultPlacePicker guardWrite={guardWrite} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

import LocationOffIcon from '@material-symbols/svg-400/rounded/location_off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationFailure } from '@/domain/places';
import { useServices } from '@/platform';
import { type Action, Banner } from '@/shared/ui';

type Props = {
  failure: LocationFailure;
  onRetry: () => void;
  /** A sentence that follows the cause. */
  note?: string;
  /** Shown before the action that fixes the cause. */
  alternatives?: Action[];
};

export function LocationFailureBanner({ failure, onRetry, note, alternatives = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const remedy: Action =
    failure === 'denied' || failure === 'blocked'
      ? { label: t('common.openSettings'), onPress: () => void device.openSystemSettings() }
      : { label: t('common.retry'), onPress: onRetry };
  const cause = t(`places.location.failures.${failure}`);

  return (
    <Banner icon={LocationOffIcon} message={note ? `${cause} ${note}` : cause} actions={[...alternatives, remedy]} />
  );
}

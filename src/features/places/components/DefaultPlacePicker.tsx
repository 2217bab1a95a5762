import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setDefaultPlace } from '@/domain/places';
import type { WriteGuard } from '@/features/places/use-location';
import { useUpdatePlaceSelection } from '@/features/places/use-places';

import { CityPicker } from './CityPicker';

type Props = { guardWrite: WriteGuard; onClose: () => void };

/** A city picker that saves the choice as the default place. */
export function DefaultPlacePicker({ guardWrite, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const updateSelection = useUpdatePlaceSelection();
  return (
    <CityPicker
      title={t('places.chooseCity')}
      onSelect={(locality) => void guardWrite(updateSelection((selection) => setDefaultPlace(selection, locality)))}
      onClose={onClose}
    />
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Station } from '@/domain/trains';

import { JourneyField } from './JourneyField';
import { StationPicker } from './StationPicker';

type Props = {
  name: 'from' | 'to';
  station: Station | null;
  onChange: (station: Station) => void;
  trailing?: ReactNode;
};

export function StationField({ name, station, onChange, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectStation(selectedStation: Station): void {
    setIsPickerOpen(false);
    onChange(selectedStation);
  }

  return (
    <>
      <JourneyField
        label={t(`trains.journey.${name}`)}
        value={station?.name ?? t('trains.stations.choose')}
        suffix={station?.code}
        isPlaceholder={station === null}
        onPress={() => setIsPickerOpen(true)}
        trailing={trailing}
      />
      {isPickerOpen && (
        <StationPicker
          title={t(`trains.stations.titles.${name}`)}
          onSelect={selectStation}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

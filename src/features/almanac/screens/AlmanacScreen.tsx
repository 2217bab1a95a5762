import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/time';
import { AlmanacContent } from '@/features/almanac/components/AlmanacContent';
import { AlmanacToolbar } from '@/features/almanac/components/AlmanacToolbar';
import { DateBar } from '@/features/almanac/components/DateBar';
import { BirthStarChip } from '@/features/birth-star';
import { LocationBanner, PlacePrompt, useActivePlace } from '@/features/places';
import { useToday } from '@/platform';
import type { ScreenProps } from '@/shared/navigation';
import { BackHeader, Screen, ScrollBody, TabHeader } from '@/shared/ui';

export function AlmanacScreen({ route }: ScreenProps<'Almanac'>): ReactElement {
  const { t } = useTranslation();
  const place = useActivePlace();
  const today = useToday(place?.timeZone);
  // While it is `null`, the screen follows the place's current date.
  const [selectedDate, setSelectedDate] = useState(route.params?.date ?? null);
  const date = selectedDate ?? today;
  const title = t('common.tabs.almanac');

  const selectDate = (nextDate: IsoDate): void => setSelectedDate(nextDate === today ? null : nextDate);

  return (
    <Screen>
      {route.params ? <BackHeader title={title} /> : <TabHeader title={title} right={<BirthStarChip />} />}
      {place && <DateBar date={date} onDateChange={selectDate} />}
      <ScrollBody>
        <LocationBanner />
        {place ? (
          <>
            <AlmanacToolbar
              date={date}
              place={place}
              onShowToday={date === today ? undefined : () => selectDate(today)}
            />
            <AlmanacContent date={date} place={place} />
          </>
        ) : (
          <PlacePrompt size="full" />
        )}
      </ScrollBody>
    </Screen>
  );
}

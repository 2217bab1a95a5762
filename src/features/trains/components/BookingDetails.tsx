import CalendarAddIcon from '@material-symbols/svg-400/rounded/calendar_add_on.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Booking, findJourneyTimes, getJourneyInterval } from '@/domain/trains';
import { formatRoute, formatTrain } from '@/features/trains/train-text';
import { useSaveRecentPnr } from '@/features/trains/use-recent-pnrs';
import { useTimetable } from '@/features/trains/use-timetable';
import { useAppNavigation } from '@/shared/navigation';
import { Button, RowList } from '@/shared/ui';

import { BookingCard } from './BookingCard';
import { PassengerRow } from './PassengerRow';
import { TimeZoneNote } from './TimeZoneNote';

type Props = { pnr: string; booking: Booking; fetchedAt: string };

export function BookingDetails({ pnr, booking, fetchedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query: timetableQuery, result } = useTimetable(booking.trainNumber);
  const times = result && findJourneyTimes(booking, result.timetable);
  useSaveRecentPnr({ pnr, booking, fetchedAt, arrivalDate: times?.arrivalDate ?? null });

  function openEventEditor(): void {
    navigation.navigate('EventEditor', {
      date: booking.journeyDate,
      title: formatTrain({ number: booking.trainNumber, name: booking.trainName }),
      notes: `${formatRoute(t, booking.from, booking.to)}\nPNR ${pnr}`,
      ...(times ? { interval: getJourneyInterval(booking.journeyDate, times), reminderMinutes: 60 } : { allDay: true }),
    });
  }

  return (
    <>
      <BookingCard booking={booking} times={times} />
      {times && <TimeZoneNote />}
      <RowList>
        {booking.passengers.map((passenger) => (
          <PassengerRow key={passenger.number} passenger={passenger} classCode={booking.classCode} />
        ))}
      </RowList>
      <Button
        variant="secondary"
        icon={CalendarAddIcon}
        label={t('common.addToCalendar')}
        isBusy={result === null && timetableQuery.isFetching}
        onPress={openEventEditor}
      />
      <Button
        variant="text"
        label={t('trains.pnr.viewTimetable')}
        onPress={() => navigation.navigate('TrainDetail', { trainNumber: booking.trainNumber })}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from '@/domain/time';
import { DayHeader } from '@/features/calendar/components/DayHeader';
import { DayPage } from '@/features/calendar/components/DayPage';
import type { ScreenProps } from '@/shared/navigation';
import { Pager, Screen } from '@/shared/ui';

const DAY_COUNT = countDaysBetween(MIN_DATE, MAX_DATE) + 1;

export function DayScreen({ route, navigation }: ScreenProps<'Day'>): ReactElement {
  const { date } = route.params;

  return (
    <Screen>
      <DayHeader date={date} onDateChange={(nextDate) => navigation.setParams({ date: nextDate })} />
      <Pager
        testID="day-pager"
        pageIndex={countDaysBetween(MIN_DATE, date)}
        pageCount={DAY_COUNT}
        onPageIndexChange={(index) => navigation.setParams({ date: addDays(MIN_DATE, index) })}
        renderPage={(index) => <DayPage date={addDays(MIN_DATE, index)} />}
      />
    </Screen>
  );
}

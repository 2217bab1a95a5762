import { type ReactElement, useState } from 'react';

import { addMonths, countMonthsBetween, MAX_DATE, MIN_DATE } from '@/domain/time';
import { MonthHeader } from '@/features/calendar/components/MonthHeader';
import { MonthPage } from '@/features/calendar/components/MonthPage';
import { useToday } from '@/platform';
import { Pager, Screen } from '@/shared/ui';

const MONTH_COUNT = countMonthsBetween(MIN_DATE, MAX_DATE) + 1;

export function MonthScreen(): ReactElement {
  const today = useToday();
  const currentMonthIndex = countMonthsBetween(MIN_DATE, today);
  // `null` follows today's month, so the view moves on when midnight starts a new month.
  const [browsedMonthIndex, setBrowsedMonthIndex] = useState<number | null>(null);
  const monthIndex = browsedMonthIndex ?? currentMonthIndex;

  function showMonth(index: number): void {
    setBrowsedMonthIndex(index === currentMonthIndex ? null : index);
  }

  return (
    <Screen>
      <MonthHeader
        month={addMonths(MIN_DATE, monthIndex)}
        today={today}
        onMonthChange={(month) => showMonth(countMonthsBetween(MIN_DATE, month))}
      />
      <Pager
        testID="month-pager"
        pageIndex={monthIndex}
        pageCount={MONTH_COUNT}
        onPageIndexChange={showMonth}
        renderPage={(index) => <MonthPage month={addMonths(MIN_DATE, index)} />}
      />
    </Screen>
  );
}

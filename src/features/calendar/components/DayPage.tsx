import { memo, type ReactElement } from 'react';

import type { IsoDate } from '@/domain/time';
import { DayAlmanac, DayHeading } from '@/features/almanac';
import { useCalendarEntries } from '@/features/calendar/use-calendar-entries';
import { ScrollBody } from '@/shared/ui';

import { EntryCard } from './EntryCard';

export const DayPage = memo(function DayPage({ date }: { date: IsoDate }): ReactElement {
  return (
    <ScrollBody>
      <DayHeading date={date} />
      <EntryCards date={date} />
      <DayAlmanac date={date} />
    </ScrollBody>
  );
});

function EntryCards({ date }: { date: IsoDate }): ReactElement[] {
  const entries = useCalendarEntries(date, 1).get(date) ?? [];
  return entries.map((entry) => <EntryCard key={`${entry.kind}/${entry.id}`} entry={entry} />);
}

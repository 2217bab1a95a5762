import { memo, type ReactElement } from 'react';

import type { IsoDate } from '@/domain/time';
import { DayAlmanac, DayHeading } from '@/features/almanac';
import { useCalendarEntries } from '@/features/calendar/use-calendar-entries';
import { ScrollBody } from '@/shared/ui';

import { EntryCard } from './EntryCard';

export const DayPage = memo(function DayPage({ date }: { date: IsoDate }): ReactElement {
  const entries = useCalendarEntries(date, 1).get(date) ?? [];

  return (
    <ScrollBody>
      <DayHeading date={date} />
      {entries.map((entry) => (
        <EntryCard key={`${entry.kind}/${entry.id}`} entry={entry} />
      ))}
      <DayAlmanac date={date} />
    </ScrollBody>
  );
});

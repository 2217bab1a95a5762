import type { TFunction } from 'i18next';

import { listWeekdays } from '@/domain/time';
import type { Station, StopTime, Train } from '@/domain/trains';

export function formatTrain({ number, name }: Train): string {
  return `${number} ${name}`;
}

export function formatRoute(t: TFunction, from: Station, to: Station): string {
  return t('trains.route', { from: from.name, to: to.name });
}

/** Returns "05:25", or "05:25, Day 2" after the first midnight. */
export function formatStopTime(t: TFunction, { time, dayOffset }: StopTime): string {
  return dayOffset === 0 ? time : `${time}, ${t('trains.timetable.day', { day: dayOffset + 1 })}`;
}

export function formatRunningDays(t: TFunction, runningDays: number[]): string {
  const formatWeekdays = (weekdays: number[]): string =>
    weekdays.map((weekday) => t(`dates.weekdaysShort.${weekday}`)).join(', ');
  const otherDays = listWeekdays('sun').filter((weekday) => !runningDays.includes(weekday));

  if (runningDays.length === 0) return t('trains.runs.unknown');
  if (otherDays.length === 0) return t('trains.runs.daily');
  if (otherDays.length <= 2) return t('trains.runs.except', { days: formatWeekdays(otherDays) });
  return t('trains.runs.only', { days: formatWeekdays(runningDays) });
}

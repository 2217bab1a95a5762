import { buildTime, type LocalTime } from '@/domain/time';

/** The native pickers edit a Date. In UTC, no wall-clock time is skipped or repeated. */
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate(time: LocalTime): Date {
  return new Date(`2000-01-15T${time}:00Z`);
}

export function fromPickerDate(date: Date): LocalTime {
  return buildTime(date.getUTCHours(), date.getUTCMinutes());
}

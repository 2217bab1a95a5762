import type { ReactElement } from 'react';

import type { IsoDate } from '@/domain/time';
import type { IconSource } from '@/shared/ui/Icon';

export type CalendarEntryKind = 'holiday' | 'festival' | 'observance' | 'starBirthday' | 'event';

/** Something that a feature shows on a date: as a dot in the grid, a row in the month's list and a Day view card. */
export type CalendarEntry = {
  /** Unique among the entries of its kind on its date. */
  id: string;
  kind: CalendarEntryKind;
  date: IsoDate;
  title: string;
  /** A word or a time on the right of the month's list: "Holiday", "10:00 AM". */
  summary: string;
  /** The second line of the Day view's card: "Public holiday", "10:00 – 10:45 AM". */
  description: string;
  /** A status icon on the Day view's card, such as a reminder's bell. */
  indicator?: { icon: IconSource; label: string };
  /** Pressing the entry calls `onPress` or mounts the result of `renderSheet`. */
  onPress?: () => void;
  renderSheet?: (onClose: () => void) => ReactElement;
};

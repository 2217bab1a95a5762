import type { NamedLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';

/** The domain caches its results by date and place, so each component asks for what it shows. */
export type DayProps = { date: IsoDate; place: NamedLocation };

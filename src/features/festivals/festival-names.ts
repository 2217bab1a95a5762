import type { FestivalId } from '@/domain/almanac/regional';
import type { CalendarTradition } from '@/domain/settings';

/** A key of `festivals.names` in the locales. */
export type FestivalName = FestivalId | 'deepavali' | 'saraswatiPuja' | 'vijayadashami';

const REGIONAL_NAMES: Partial<Record<CalendarTradition, Partial<Record<FestivalId, FestivalName>>>> = {
  tamil: { narakaChaturdashi: 'deepavali', dussehra: 'vijayadashami' },
  malayalam: { narakaChaturdashi: 'deepavali' },
  bengali: { vasantPanchami: 'saraswatiPuja', dussehra: 'vijayadashami' },
};

/** Returns the name under which `tradition` keeps a festival. */
export function getFestivalName(id: FestivalId, tradition: CalendarTradition): FestivalName {
  return REGIONAL_NAMES[tradition]?.[id] ?? id;
}

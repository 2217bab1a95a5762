import type { ObservanceKind } from '@/domain/settings';
import type { CalendarEntry } from '@/shared/ui';

import type { FestivalName } from './festival-names';

const DIWALI_HOLIDAYS = ['Diwali', 'Divali', 'Deepavali', 'Deepavali Festival Day', 'Laxmi Pooja'];
const DUSSEHRA_HOLIDAYS = ['Dussehra', 'Bijaya Dashami'];
const SANKRANTI_HOLIDAYS = ['Makar Sankranti', 'Uttarayan', 'Maghe Sankranti'];

/** Each occasion's English names in the holiday tables, which are the ids of holiday entries. */
export const HOLIDAY_NAMES: Record<string, string[]> = {
  bhaiDooj: ['Bhai Tika'],
  buddhaPurnima: ['Buddha Purnima', 'Buddha Jayanti', 'Vesak Day', 'Vesak Full Moon Poya Day'],
  chhathPuja: ['Chhath Puja', 'Chhath Parva'],
  deepavali: DIWALI_HOLIDAYS,
  diwali: DIWALI_HOLIDAYS,
  dussehra: DUSSEHRA_HOLIDAYS,
  ganeshChaturthi: ['Ganesh Chaturthi'],
  govardhanPuja: ['Govardhan Puja', 'Gobardhan Pooja'],
  gudiPadwa: ['Gudi Padwa', 'Ugadi', 'Ougadi'],
  guruNanakJayanti: ['Guru Nanak Jayanti'],
  holi: ['Holi', 'Fagu Poornima', 'Fagu Poornima (Terai)'],
  janmashtami: ['Janmashtami', 'Shree Krishna Janmashtami'],
  mahaAshtami: ['Maha Ashtami'],
  mahaNavami: ['Maha Navami'],
  mahaShivaratri: ['Maha Shivaratri', 'Maha Shivaratree', 'Maha Sivarathri Day'],
  mahavirJayanti: ['Mahavir Jayanti'],
  makarSankranti: SANKRANTI_HOLIDAYS,
  onam: ['Onam'],
  pohelaBoishakh: ['Pohela Boishakh'],
  pongal: ['Pongal', 'Tamil Thai Pongal Day'],
  puthandu: ['Puthandu (Tamil New Year)', 'Sinhala and Tamil New Year'],
  rakshaBandhan: ['Raksha Bandhan', 'Janai Poornima'],
  ramNavami: ['Ram Navami'],
  sankranti: SANKRANTI_HOLIDAYS,
  sharadNavratri: ['Navratri / Sharad Navratri', 'Ghatasthapana'],
  vaisakhi: ['Vaisakhi'],
  vijayadashami: DUSSEHRA_HOLIDAYS,
} satisfies Partial<Record<FestivalName | ObservanceKind, string[]>>;

function isHolidayFor(holiday: CalendarEntry, occasion: CalendarEntry): boolean {
  return holiday.date === occasion.date && (HOLIDAY_NAMES[occasion.id] ?? []).includes(holiday.id);
}

function combineEntries(holiday: CalendarEntry, festival: CalendarEntry): CalendarEntry {
  return {
    ...holiday,
    description: `${holiday.description} · ${festival.description}`,
    renderSheet: festival.renderSheet,
  };
}

/** Returns `holidays`, then `occasions`. A festival on the date of its own holiday becomes part of that entry. */
export function mergeEntries(holidays: CalendarEntry[], occasions: CalendarEntry[]): CalendarEntry[] {
  return [
    ...holidays.map((holiday) => {
      const festival = occasions.find((occasion) => isHolidayFor(holiday, occasion));
      return festival ? combineEntries(holiday, festival) : holiday;
    }),
    ...occasions.filter((occasion) => !holidays.some((holiday) => isHolidayFor(holiday, occasion))),
  ];
}

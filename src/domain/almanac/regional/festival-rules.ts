import { CALENDAR_TRADITIONS, type CalendarTradition } from '@/domain/settings';

import { LUNAR_MONTHS } from './lunar-months';
import { type SankrantiRule, SIGNS, type SolarTradition } from './sankranti';
import { NAKSHATRAS, type WindowRule } from './window-selection';

/** Moves a festival from the date that its tithi selects. */
export type DateShift = 'nextDay' | 'previousFriday';

/** A tithi (1-30) of an amanta month. */
export type TithiRule = WindowRule & { month: number; tithi: number; shift?: DateShift };

/** The last occurrence of a nakshatra in the solar month of `sign`, as `calendar` delimits it. */
export type NakshatraRule = WindowRule & { calendar: SolarTradition; sign: number; nakshatra: number };

/** The Sun's entry into `sign`. */
export type SolarRule = { sign: number; sankrantiRule: SankrantiRule };

type FestivalRule = (TithiRule | NakshatraRule | SolarRule) & { id: string; shownIn: readonly CalendarTradition[] };

const ALL = CALENDAR_TRADITIONS;
const LUNAR = ['amanta', 'purnimanta'] as const;
const NORTH = [...LUNAR, 'bengali'] as const;
const SOUTH = ['tamil', 'malayalam'] as const;

const { chaitra, vaishakha, shravana, bhadrapada, ashvina, kartika, magha, phalguna } = LUNAR_MONTHS;

/** One row for each festival. docs/festivals.md gives the sources of the rules. */
// prettier-ignore
export const FESTIVAL_RULES = [
  { id: 'gudiPadwa',         month: chaitra,    tithi: 1,  window: 'sunrise',       tie: 'earlier', shownIn: [...LUNAR, 'tamil'] },
  { id: 'ramNavami',         month: chaitra,    tithi: 9,  window: 'madhyahna',     tie: 'later',   shownIn: ALL },
  { id: 'mahavirJayanti',    month: chaitra,    tithi: 13, window: 'sunrise',       tie: 'earlier', shownIn: ALL },
  { id: 'akshayaTritiya',    month: vaishakha,  tithi: 3,  window: 'sangava',       tie: 'later',   shownIn: ALL },
  { id: 'buddhaPurnima',     month: vaishakha,  tithi: 15, window: 'sunrise',       tie: 'earlier', shownIn: ALL },
  { id: 'varalakshmiVratam', month: shravana,   tithi: 15, window: 'sunrise',       tie: 'earlier', shownIn: ['amanta', 'tamil'], shift: 'previousFriday' },
  { id: 'rakshaBandhan',     month: shravana,   tithi: 15, window: 'secondMuhurta', tie: 'earlier', shownIn: NORTH },
  { id: 'janmashtami',       month: shravana,   tithi: 23, window: 'nishitha',      tie: 'later',   shownIn: ALL },
  { id: 'ganeshChaturthi',   month: bhadrapada, tithi: 4,  window: 'madhyahna',     tie: 'earlier', shownIn: ALL, postponement: 'fullWindow' },
  { id: 'sharadNavratri',    month: ashvina,    tithi: 1,  window: 'sunrise',       tie: 'earlier', shownIn: ALL },
  { id: 'mahaAshtami',       month: ashvina,    tithi: 8,  window: 'sunrise',       tie: 'earlier', shownIn: ALL },
  { id: 'mahaNavami',        month: ashvina,    tithi: 9,  window: 'sunrise',       tie: 'earlier', shownIn: ALL },
  { id: 'dussehra',          month: ashvina,    tithi: 10, window: 'aparahna',      tie: 'earlier', shownIn: [...NORTH, 'tamil'], postponement: 'shravana' },
  { id: 'vidyarambham',      month: ashvina,    tithi: 10, window: 'sunrise',       tie: 'earlier', shownIn: SOUTH },
  { id: 'karvaChauth',       month: ashvina,    tithi: 19, window: 'moonrise',      tie: 'earlier', shownIn: LUNAR },
  { id: 'narakaChaturdashi', month: ashvina,    tithi: 29, window: 'arunodaya',     tie: 'later',   shownIn: [...LUNAR, ...SOUTH] },
  { id: 'diwali',            month: ashvina,    tithi: 30, window: 'pradosha',      tie: 'later',   shownIn: NORTH },
  { id: 'kaliPuja',          month: ashvina,    tithi: 30, window: 'nishitha',      tie: 'earlier', shownIn: ['bengali'] },
  { id: 'govardhanPuja',     month: kartika,    tithi: 1,  window: 'sunrise',       tie: 'earlier', shownIn: LUNAR },
  { id: 'bhaiDooj',          month: kartika,    tithi: 2,  window: 'aparahna',      tie: 'later',   shownIn: NORTH },
  { id: 'chhathPuja',        month: kartika,    tithi: 6,  window: 'sunrise',       tie: 'earlier', shownIn: NORTH },
  { id: 'guruNanakJayanti',  month: kartika,    tithi: 15, window: 'sunrise',       tie: 'earlier', shownIn: NORTH },
  { id: 'vasantPanchami',    month: magha,      tithi: 5,  window: 'madhyahna',     tie: 'earlier', shownIn: NORTH },
  { id: 'mahaShivaratri',    month: magha,      tithi: 29, window: 'nishitha',      tie: 'later',   shownIn: ALL },
  { id: 'holikaDahan',       month: phalguna,   tithi: 15, window: 'pradosha',      tie: 'later',   shownIn: LUNAR, postponement: 'bhadra' },
  { id: 'holi',              month: phalguna,   tithi: 15, window: 'pradosha',      tie: 'later',   shownIn: NORTH, postponement: 'bhadra', shift: 'nextDay' },

  { id: 'onam',              calendar: 'malayalam', sign: SIGNS.simha,      nakshatra: NAKSHATRAS.shravana, window: 'pratah',     tie: 'earlier', shownIn: SOUTH, postponement: 'fullWindow' },
  { id: 'sriJayanti',        calendar: 'tamil',     sign: SIGNS.simha,      nakshatra: NAKSHATRAS.rohini,   window: 'sunrise',    tie: 'earlier', shownIn: ['tamil'] },
  { id: 'karthigaiDeepam',   calendar: 'tamil',     sign: SIGNS.vrishchika, nakshatra: NAKSHATRAS.krittika, window: 'earlyNight', tie: 'earlier', shownIn: ['tamil'] },

  { id: 'makarSankranti',    sign: SIGNS.makara, sankrantiRule: 'tamil',       shownIn: [...NORTH, 'malayalam'] },
  { id: 'pongal',            sign: SIGNS.makara, sankrantiRule: 'tamil',       shownIn: ['tamil'] },
  { id: 'puthandu',          sign: SIGNS.mesha,  sankrantiRule: 'tamil',       shownIn: ['tamil'] },
  { id: 'vishu',             sign: SIGNS.mesha,  sankrantiRule: 'nextSunrise', shownIn: ['malayalam'] },
  { id: 'vaisakhi',          sign: SIGNS.mesha,  sankrantiRule: 'civilDate',   shownIn: LUNAR },
  { id: 'pohelaBoishakh',    sign: SIGNS.mesha,  sankrantiRule: 'bengali',     shownIn: ['bengali'] },
] as const satisfies readonly FestivalRule[];

export type FestivalRow = (typeof FESTIVAL_RULES)[number];

export type FestivalId = FestivalRow['id'];

export function listTraditionRules(tradition: CalendarTradition): FestivalRow[] {
  return FESTIVAL_RULES.filter((rule: FestivalRule) => rule.shownIn.includes(tradition));
}

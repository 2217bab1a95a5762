import type { Translations } from '@/domain/places';

/** One name can have several records. A record without a subdivision list applies everywhere. */
export type HolidayRecord = {
  nameIndex: number;
  /** `public`, or in India also `optional`. */
  category: string;
  /** `[MMDD, firstYear, lastYear]`: `[126, 1950, 2100]` is every 26 January. */
  annual?: number[][];
  /** `YYYYMMDD`, in addition to `annual`. */
  dates?: number[];
  includedSubdivisions?: string[];
  excludedSubdivisions?: string[];
  estimated?: boolean;
  observed?: boolean;
};

/** The format of the files in data/tables. Year ranges are `[firstYear, lastYear]`, both included. */
export type HolidayTable = {
  country: string;
  source: string;
  years: number[];
  /** The years that also have the holidays of lunar calendars. */
  movableFeastYears: number[];
  /** English names by code. */
  subdivisions: Record<string, string>;
  names: (Translations & { en: string })[];
  holidays: HolidayRecord[];
};

const TABLE_LOADERS: Record<string, () => Promise<{ default: HolidayTable }>> = {
  AE: () => import('./data/tables/AE.json'),
  AU: () => import('./data/tables/AU.json'),
  BD: () => import('./data/tables/BD.json'),
  BH: () => import('./data/tables/BH.json'),
  CA: () => import('./data/tables/CA.json'),
  DE: () => import('./data/tables/DE.json'),
  FJ: () => import('./data/tables/FJ.json'),
  GB: () => import('./data/tables/GB.json'),
  IE: () => import('./data/tables/IE.json'),
  IN: () => import('./data/tables/IN.json'),
  KW: () => import('./data/tables/KW.json'),
  LK: () => import('./data/tables/LK.json'),
  MU: () => import('./data/tables/MU.json'),
  MY: () => import('./data/tables/MY.json'),
  NL: () => import('./data/tables/NL.json'),
  NP: () => import('./data/tables/NP.json'),
  NZ: () => import('./data/tables/NZ.json'),
  OM: () => import('./data/tables/OM.json'),
  QA: () => import('./data/tables/QA.json'),
  SA: () => import('./data/tables/SA.json'),
  SG: () => import('./data/tables/SG.json'),
  TT: () => import('./data/tables/TT.json'),
  US: () => import('./data/tables/US.json'),
  ZA: () => import('./data/tables/ZA.json'),
};

export const HOLIDAY_COUNTRY_CODES = Object.keys(TABLE_LOADERS);

/** Loads the table of `countryCode`, and adds the translations that its names lack. */
export async function loadHolidayTable(countryCode: string): Promise<HolidayTable> {
  const loadTable = TABLE_LOADERS[countryCode];
  if (loadTable === undefined) {
    throw new RangeError(`countryCode must be one of ${HOLIDAY_COUNTRY_CODES.join(', ')}, received ${countryCode}`);
  }
  const table = (await loadTable()).default;
  const commonNames: Record<string, Translations> = (await import('./data/common-names.json')).default;
  return { ...table, names: table.names.map((names) => ({ ...commonNames[names.en], ...names })) };
}

import { z } from 'zod';

import { type Language, LANGUAGES } from './language';
import { WEEK_STARTS } from './time';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const CALENDAR_TRADITIONS = ['amanta', 'purnimanta', 'tamil', 'malayalam', 'bengali'] as const;
export type CalendarTradition = (typeof CALENDAR_TRADITIONS)[number];

export const OBSERVANCE_KINDS = ['ekadashi', 'purnima', 'amavasya', 'pradosham', 'sankashti', 'sankranti'] as const;
export type ObservanceKind = (typeof OBSERVANCE_KINDS)[number];

export const EKADASHI_RULES = ['smarta', 'vaishnava'] as const;
export type EkadashiRule = (typeof EKADASHI_RULES)[number];

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  weekStart: z.enum(WEEK_STARTS),
  /** ISO 3166-1 alpha-2 code. */
  holidayCountry: z.string().length(2),
  holidaySubdivision: z.string().nullable(),
  /** `null` until the user picks a tradition; the language's default applies until then. */
  calendarTradition: z.enum(CALENDAR_TRADITIONS).nullable(),
  enabledObservances: z.array(z.enum(OBSERVANCE_KINDS)),
  ekadashiRule: z.enum(EKADASHI_RULES),
  isFirstLaunchComplete: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_TRADITIONS: Record<Language, CalendarTradition> = {
  en: 'amanta',
  hi: 'purnimanta',
  ta: 'tamil',
  te: 'amanta',
  ml: 'malayalam',
  kn: 'amanta',
  mr: 'amanta',
  bn: 'bengali',
};

export function getDefaultTradition(language: Language): CalendarTradition {
  return DEFAULT_TRADITIONS[language];
}

export function createDefaultSettings(language: Language, holidayCountry: string): Settings {
  return {
    language,
    theme: 'system',
    weekStart: 'sun',
    holidayCountry,
    holidaySubdivision: null,
    calendarTradition: null,
    enabledObservances: ['ekadashi', 'purnima', 'amavasya'],
    ekadashiRule: 'smarta',
    isFirstLaunchComplete: false,
  };
}

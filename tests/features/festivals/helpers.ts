import type { Language } from '@/domain/language';
import type { GeoLocation } from '@/domain/places';
import { createI18n } from '@/shared/i18n';
import { createAlmanacNames } from '@/shared/i18n/almanac-names';
import { createDateFormatters } from '@/shared/i18n/date-formatters';
import { createTimeFormatters } from '@/shared/i18n/time-formatters';

export async function createTextContext(place: GeoLocation, language: Language = 'en') {
  const { t } = await createI18n(language);
  return { t, place, ...createDateFormatters(t), ...createTimeFormatters(t, false), ...createAlmanacNames(t) };
}

/** Replaces no-break spaces with plain ones. */
export function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

export const LANGUAGES = ['en', 'hi', 'ta', 'te', 'ml', 'kn', 'mr', 'bn'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The name of each language in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  ml: 'മലയാളം',
  kn: 'ಕನ್ನಡ',
  mr: 'मराठी',
  bn: 'বাংলা',
};

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language in `languageCodes`, or English when there is none. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

import type { Language } from '@/domain/language';

const FONT_SIZES = { display: 34, title: 24, heading: 18, body: 16, caption: 14, small: 12, tiny: 11 } as const;
const FONT_FILE_SUFFIXES = { regular: 'Regular', medium: 'Medium', semibold: 'SemiBold' } as const;

export type TextVariant = keyof typeof FONT_SIZES;
export type FontWeight = keyof typeof FONT_FILE_SUFFIXES;

type Typeface = { family: string; sizeRatio: number; lineHeightRatio: number };
type FontStyle = { fontFamily: string; fontSize: number; lineHeight: number };

/** Tamil and Malayalam glyphs are wide, so they are set smaller. Indic vowel signs need the taller line. */
const TYPEFACES: Record<Language, Typeface> = {
  en: { family: 'AnekLatin', sizeRatio: 1, lineHeightRatio: 1.3 },
  hi: { family: 'NotoSansDevanagari', sizeRatio: 0.97, lineHeightRatio: 1.5 },
  mr: { family: 'NotoSansDevanagari', sizeRatio: 0.97, lineHeightRatio: 1.5 },
  ta: { family: 'NotoSansTamil', sizeRatio: 0.88, lineHeightRatio: 1.5 },
  te: { family: 'NotoSansTelugu', sizeRatio: 0.95, lineHeightRatio: 1.5 },
  ml: { family: 'NotoSansMalayalam', sizeRatio: 0.88, lineHeightRatio: 1.5 },
  kn: { family: 'NotoSansKannada', sizeRatio: 0.93, lineHeightRatio: 1.5 },
  bn: { family: 'NotoSansBengali', sizeRatio: 0.97, lineHeightRatio: 1.5 },
};

/** `fontFamily` is both the font's file name, which Android looks up, and its PostScript name, which iOS looks up. */
export function getFontStyle(language: Language, variant: TextVariant, weight: FontWeight): FontStyle {
  const { family, sizeRatio, lineHeightRatio } = TYPEFACES[language];
  const fontSize = FONT_SIZES[variant] * sizeRatio;
  return {
    fontFamily: `${family}-${FONT_FILE_SUFFIXES[weight]}`,
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}

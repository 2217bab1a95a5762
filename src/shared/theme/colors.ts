const LIGHT_COLORS = {
  background: '#ffffff',
  surface: '#f5f6f7',
  border: '#e7e8eb',
  borderStrong: '#c3c6cd',
  text: '#16181d',
  textMuted: '#666a73',
  accent: '#08776e',
  accentBackground: '#e1f5f2',
  accentInverse: '#4fd1c3',
  onAccent: '#ffffff',
  sun: '#f29b30',
  sunText: '#9a5200',
  sunBackground: '#fef1df',
  moon: '#5650cf',
  moonBackground: '#ecebfb',
  moonIlluminated: '#fff6dc',
  moonShadow: '#3a368f',
  moonGlyphIlluminated: '#ffffff',
  moonGlyphShadow: '#a9aac2',
  danger: '#c92f45',
  dangerBackground: '#fdeaed',
  heroBackground: '#23215c',
  onHero: '#ffffff',
  scrim: '#00000066',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#1b1c1f',
  surface: '#27292d',
  border: '#36383d',
  borderStrong: '#5b5f67',
  text: '#f4f5f6',
  textMuted: '#a6aab2',
  accent: '#4fd1c3',
  accentBackground: '#173a37',
  accentInverse: '#08776e',
  onAccent: '#06302c',
  sun: '#f5ab4e',
  sunText: '#f7bd73',
  sunBackground: '#3d2f1b',
  moon: '#a5a1f7',
  moonBackground: '#2b2a4f',
  moonIlluminated: '#fff6dc',
  moonShadow: '#46429c',
  moonGlyphIlluminated: '#c9cad6',
  moonGlyphShadow: '#474958',
  danger: '#f58696',
  dangerBackground: '#45232a',
  heroBackground: '#23215c',
  onHero: '#ffffff',
  scrim: '#000000a6',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Foreground and background pairs for chips, badges and banners. Each has a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'text', background: 'surface' },
  /** The neutral tone for a control that sits on a card. */
  raised: { foreground: 'text', background: 'background' },
  inverse: { foreground: 'background', background: 'text' },
  accent: { foreground: 'accent', background: 'accentBackground' },
  sun: { foreground: 'sunText', background: 'sunBackground' },
  moon: { foreground: 'moon', background: 'moonBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;

import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Language } from '@/domain/language';

import { COLORS, type Colors, type ColorScheme } from './colors';

/** `language` selects the typeface. */
export type Theme = { colorScheme: ColorScheme; language: Language };

export const ThemeContext = createContext<Theme>({ colorScheme: 'light', language: 'en' });

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS[useTheme().colorScheme];
}

/** Returns a hook that gives the styles for the current colour scheme. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}

import { type ReactElement, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { Language } from '@/domain/language';
import { COLORS, type ColorToken, type FontWeight, getFontStyle, type TextVariant, useTheme } from '@/shared/theme';

import { MaxFontScaleContext } from './CompactView';

type Props = TextProps & {
  variant?: TextVariant;
  /** Defaults to semibold for display, title and heading, and to regular otherwise. */
  weight?: FontWeight;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Uses digits of equal width, for times and scores in a column. */
  isTabular?: boolean;
  /** Selects the typeface for text that is not in the app's language. */
  language?: Language;
};

const SEMIBOLD_VARIANTS: readonly TextVariant[] = ['display', 'title', 'heading'];

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  language,
  style,
  ...textProps
}: Props): ReactElement {
  const theme = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const defaultWeight = SEMIBOLD_VARIANTS.includes(variant) ? 'semibold' : 'regular';

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      minimumFontScale={0.7}
      {...textProps}
      style={[
        styles.text,
        getFontStyle(language ?? theme.language, variant, weight ?? defaultWeight),
        { color: COLORS[theme.colorScheme][color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});

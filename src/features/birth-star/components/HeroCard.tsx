import { type ReactElement, useMemo } from 'react';
import type { ViewProps } from 'react-native';

import { type Theme, ThemeContext, useColors, useTheme } from '@/shared/theme';
import { Card } from '@/shared/ui';

/** A card that is dark in both colour schemes, so its children always take the dark tokens. */
export function HeroCard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { language } = useTheme();
  const { heroBackground } = useColors();
  const darkTheme = useMemo((): Theme => ({ language, colorScheme: 'dark' }), [language]);

  return (
    <Card style={[{ backgroundColor: heroBackground }, style]}>
      <ThemeContext value={darkTheme}>{children}</ThemeContext>
    </Card>
  );
}

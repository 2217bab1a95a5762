import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { selectLanguage } from '@/domain/language';
import type { ThemePreference } from '@/domain/settings';
import { useServices } from '@/platform';
import { ThemeContext } from '@/shared/theme';

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>): ReactElement {
  const { i18n } = useTranslation();
  const { device } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  // The typeface follows the loaded locale, not the setting, so both change in the same render.
  const language = selectLanguage([i18n.language]);
  const theme = useMemo(() => ({ colorScheme, language }), [colorScheme, language]);

  useEffect(() => device.setNativeTheme(preference), [device, preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

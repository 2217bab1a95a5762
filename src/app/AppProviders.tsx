import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FeedbackQueueProvider } from '@/features/feedback';
import { SyncProvider } from '@/features/sync';
import { ToastProvider, WeekStartContext } from '@/shared/ui';
import { type Stores, StoresContext } from '@/stores';

import { BackendProvider } from './BackendProvider';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ stores, children }: PropsWithChildren<{ stores: Stores }>): ReactElement {
  const { i18n } = useTranslation();
  const { language, theme, weekStart } = useStore(stores.settings, (state) => state.value);

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <StoresContext value={stores}>
      <ThemeProvider preference={theme}>
        <WeekStartContext value={weekStart}>
          <ToastProvider>
            <BackendProvider>
              <FeedbackQueueProvider>
                <SyncProvider>{children}</SyncProvider>
              </FeedbackQueueProvider>
            </BackendProvider>
          </ToastProvider>
        </WeekStartContext>
      </ThemeProvider>
    </StoresContext>
  );
}

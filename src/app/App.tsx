import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { type Services, ServicesContext } from '@/platform';

import { AppProviders } from './AppProviders';
import { CrashScreen, StorageErrorScreen } from './ErrorScreens';
import { type AppRuntime, loadRuntime } from './load-runtime';
import { RootNavigator } from './navigation/RootNavigator';

/** The whole app. The caller provides the safe area insets. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    void loadRuntime(services).then(setRuntime);
  }, [services]);

  if (runtime === null) return null;

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <I18nextProvider i18n={runtime.i18n}>
          {runtime.stores === null ? (
            <StorageErrorScreen onRetry={() => void loadRuntime(services).then(setRuntime)} />
          ) : (
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppProviders stores={runtime.stores}>
                <RootNavigator />
              </AppProviders>
            </ErrorBoundary>
          )}
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

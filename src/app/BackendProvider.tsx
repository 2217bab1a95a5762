import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createBackendClient } from '@/api/backend-client';
import { BackendContext } from '@/api/backend-context';
import { useServices } from '@/platform';

/** A request fails at once instead of pausing or retrying, so a screen can show its cache and offer Retry. */
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, refetchOnReconnect: true } as const;

export function BackendProvider({ children }: PropsWithChildren): ReactElement {
  const { backendUrl, connectivity } = useServices();
  const [backendClient] = useState(() => createBackendClient(backendUrl));
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  useEffect(() => {
    onlineManager.setOnline(connectivity.isOnline());
    return connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <BackendContext value={backendClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </BackendContext>
  );
}

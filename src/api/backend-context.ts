import { createContext, use } from 'react';

import type { BackendClient } from './backend-client';

export const BackendContext = createContext<BackendClient | null>(null);

export function useBackendClient(): BackendClient {
  const client = use(BackendContext);
  if (client === null) throw new Error('useBackendClient must be called inside BackendContext');
  return client;
}

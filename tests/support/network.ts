import { setupServer } from 'msw/native';

import type { StandIns } from '@dev/stand-ins';
import { createDeviceFetch } from '@dev/stand-ins/fetch';

/** Intercepts every request of a test file. Add backend responses with `network.use(...)`. */
export const network = setupServer();

let interceptedFetch;

beforeAll(() => {
  network.listen({ onUnhandledRequest: 'error' });
  interceptedFetch = globalThis.fetch;
});

afterEach(() => {
  globalThis.fetch = interceptedFetch;
  network.resetHandlers();
});

afterAll(() => network.close());

export function connectNetwork(standIns: StandIns) {
  globalThis.fetch = createDeviceFetch(standIns, interceptedFetch);
}

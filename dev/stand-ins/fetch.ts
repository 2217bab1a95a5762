import { getResponse } from 'msw';

import type { StandIns } from './index';

/** Returns a `fetch` that fails while the device is offline, answers for Google, and passes the rest to `nextFetch`. */
export function createDeviceFetch({ connectivity, google }: StandIns, nextFetch: typeof fetch): typeof fetch {
  return async (input, init) => {
    const request = new Request(input, init);
    const response = connectivity.isOnline() ? await getResponse(google.handlers, request.clone()) : Response.error();
    if (response?.type === 'error') throw new TypeError('Network request failed');
    return response ?? nextFetch(request);
  };
}

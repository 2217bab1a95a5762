import { getResponse } from 'msw';

import type { StandIns } from './index';

/** Returns a `fetch` that fails while the device is offline, answers for Google, and passes the rest to `nextFetch`. */
export function createDeviceFetch({ connectivity, google }: StandIns, nextFetch: typeof fetch): typeof fetch {
  return async (input, init) => {
    if (!connectivity.isOnline()) throw new TypeError('Network request failed');
    const request = new Request(input, init);
    return (await getResponse(google.handlers, request.clone())) ?? nextFetch(request);
  };
}

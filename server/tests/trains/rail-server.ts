import { randomUUID } from 'node:crypto';

import { startTestServer } from '@tests/support/server';
import { startFakeUpstream } from '@tests/support/upstream';

export const RAIL_API_KEY = randomUUID();

/** Starts the real server, with an empty cache, against a rail provider that answers with `handleRequest`. */
export async function startRailServer(database, handleRequest, environment = {}) {
  const upstream = await startFakeUpstream(handleRequest);
  const server = await startTestServer(database, { RAIL_API_URL: upstream.url, RAIL_API_KEY, ...environment });
  await database.queryRows('TRUNCATE feed_cache');
  return { ...server, upstreamRequests: upstream.requests };
}

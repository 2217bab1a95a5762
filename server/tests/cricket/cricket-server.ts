import { randomUUID } from 'node:crypto';

import { buildMatchRow, buildSuccess } from '@tests/fixtures/cricket';
import { startTestServer } from '@tests/support/server';
import { startFakeUpstream } from '@tests/support/upstream';

export const CRICKET_API_KEY = randomUUID();

/** Returns the handler of a working provider. Like the real one, it pages `rows` and echoes the key. */
export function respondWithRows({
  rows = [buildMatchRow()],
  shortRows = [],
  infoRow = buildMatchRow(),
  info = {},
} = {}) {
  return ({ path, query }, response) => {
    const offset = Number(query.offset);
    const bodies = {
      '/v1/currentMatches': buildSuccess(rows.slice(offset, offset + 25), { totalRows: rows.length, ...info }),
      '/v1/cricScore': buildSuccess(shortRows, info),
      '/v1/match_info': buildSuccess(infoRow, info),
    };
    response.json({ apikey: query.apikey, ...bodies[path] });
  };
}

/** Starts the real server, with an empty cache, against a cricket provider that answers with `handleRequest`. */
export async function startCricketServer(database, handleRequest, environment = {}) {
  const upstream = await startFakeUpstream(handleRequest);
  const server = await startTestServer(database, { CRICKET_API_URL: upstream.url, CRICKET_API_KEY, ...environment });
  await database.queryRows('TRUNCATE feed_cache');
  return { ...server, upstreamRequests: upstream.requests };
}

export async function getLifetimeSeconds(database, endpointName) {
  const [row] = await database.queryRows('SELECT * FROM feed_cache WHERE key LIKE $1', [`%/${endpointName}%`]);
  return (row.expires_at - row.fetched_at) / 1000;
}

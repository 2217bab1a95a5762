import { z } from 'zod';

import type { FeedContext } from '@/feeds/context';
import { fetchedAtSchema } from '@/feeds/schemas';
import { HttpError } from '@/http/errors';
import { defineRoute } from '@/http/route';

import { getMatchDetail, getMatchList } from './cricket-feed';
import { type Match, matchSchema } from './schemas';

/** One body for each cached list, so that `sendJson` encodes it once for all viewers. */
const listBodies = new WeakMap<Match[], { matches: Match[]; fetchedAt: string }>();

const listMatchesRoute = defineRoute(
  {
    method: 'get',
    path: '/cricket/matches',
    operationId: 'listMatches',
    summary: 'List live, then recent, then upcoming matches',
    request: z.object({}),
    response: z.object({ matches: z.array(matchSchema), fetchedAt: fetchedAtSchema }),
    errors: ['rate_limited', 'unavailable'],
  },
  async (_input, context: FeedContext) => {
    const { value: matches, fetchedAt } = await getMatchList(context);
    const body = listBodies.get(matches) ?? { matches, fetchedAt: fetchedAt.toISOString() };
    listBodies.set(matches, body);
    return body;
  },
);

const getMatchRoute = defineRoute(
  {
    method: 'get',
    path: '/cricket/matches/{id}',
    operationId: 'getMatch',
    summary: 'Get a listed match with its toss and venue',
    request: z.object({ params: z.object({ id: z.guid().toLowerCase() }) }),
    response: z.object({ match: matchSchema, fetchedAt: fetchedAtSchema }),
    errors: ['invalid_input', 'not_found', 'rate_limited', 'unavailable'],
  },
  async ({ params }, context: FeedContext) => {
    const detail = await getMatchDetail(context, params.id);
    if (detail === null) throw new HttpError('not_found');
    return { match: detail.match, fetchedAt: detail.fetchedAt.toISOString() };
  },
);

export const CRICKET_ROUTES = [listMatchesRoute, getMatchRoute];

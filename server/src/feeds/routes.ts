import type { Config } from '@/config';
import { CRICKET_ROUTES } from '@/cricket/routes';
import type { Database } from '@/db/database';
import type { Route } from '@/http/route';
import { TRAIN_ROUTES } from '@/trains/routes';

import { createFeedCache } from './cache';
import type { FeedContext } from './context';

/** Every route that serves a provider's data. */
export const FEED_ROUTES: Route<FeedContext>[] = [...TRAIN_ROUTES, ...CRICKET_ROUTES];

export function createFeedContext(config: Config, database: Database): FeedContext {
  return { config, cache: createFeedCache(database) };
}

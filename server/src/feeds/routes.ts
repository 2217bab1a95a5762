import { CRICKET_ROUTES } from '@/cricket/routes';
import type { Route } from '@/http/route';
import { TRAIN_ROUTES } from '@/trains/routes';

import type { FeedContext } from './context';

/** Every route that serves a provider's data. */
export const FEED_ROUTES: Route<FeedContext>[] = [...TRAIN_ROUTES, ...CRICKET_ROUTES];

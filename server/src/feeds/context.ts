import type { Config } from '@/config';

import type { FeedCache } from './cache';

/** What the handler of every feed route receives. */
export type FeedContext = { config: Config; cache: FeedCache };

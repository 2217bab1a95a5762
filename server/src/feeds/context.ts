import type { Config } from '@/config';
import type { Logger } from '@/logger';

import type { FeedCache } from './cache';

/** What the handler of every feed route receives. */
export type FeedContext = { config: Config; logger: Logger; cache: FeedCache };

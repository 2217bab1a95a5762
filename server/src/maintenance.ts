import type { PgBoss } from 'pg-boss';

import type { Database } from '@/db/database';
import { purgeExpiredCacheRows } from '@/feeds/cache-rows';

const PURGE_QUEUE = 'feed-cache-purge';
const HOURLY_CRON = '0 * * * *';

/** Deletes expired feed cache rows every hour, on one of the instances. */
export async function scheduleCachePurge(database: Database, jobQueue: PgBoss): Promise<void> {
  await jobQueue.createQueue(PURGE_QUEUE);
  await jobQueue.schedule(PURGE_QUEUE, HOURLY_CRON);
  await jobQueue.work(PURGE_QUEUE, { pollingIntervalSeconds: 60 }, () => purgeExpiredCacheRows(database));
}

import { parseConfig } from '@/config';
import { openDatabase } from '@/db/database';
import { startJobQueue } from '@/db/job-queue';
import { requeueFailedFeedback } from '@/feedback/queue';
import { createLogger } from '@/logger';

const { DATABASE_URL } = parseConfig(process.env);
const logger = createLogger();
const database = openDatabase(DATABASE_URL, logger);
const jobQueue = await startJobQueue(DATABASE_URL, logger);

console.log(`Requeued messages: ${await requeueFailedFeedback({ database, jobQueue })}`);

await jobQueue.stop();
await database.$client.end();

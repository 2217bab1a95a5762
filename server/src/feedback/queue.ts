import { isNull, sql } from 'drizzle-orm';
import { fromDrizzle, type PgBoss, type QueueOptions } from 'pg-boss';

import type { Database } from '@/db/database';
import { runInTransaction, type Transaction } from '@/db/transaction';

import type { Feedback } from './schema';
import { feedbackMessages } from './tables';

export const DELIVERY_QUEUE = 'feedback-delivery';

/** Exceeds nodemailer's 10-minute timeout for an SMTP reply. */
export const DELIVERY_TIMEOUT_SECONDS = 15 * 60;

const DELIVERY_OPTIONS: QueueOptions = {
  // The delay doubles from 5 seconds to 15 minutes, so 400 retries span four days.
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 15 * 60,
  retryLimit: 400,
  expireInSeconds: DELIVERY_TIMEOUT_SECONDS,
  // Releases the job of an instance that crashed.
  heartbeatSeconds: 60,
};

export type DeliveryJob = { messageId: string };

export type FeedbackContext = { database: Database; jobQueue: PgBoss };

/** The exclusive policy allows one waiting or active job for each `singletonKey`, which is the message id. */
export function createDeliveryQueue(jobQueue: PgBoss): Promise<void> {
  return jobQueue.createQueue(DELIVERY_QUEUE, { policy: 'exclusive' });
}

/** Returns the job id, or `null` when `messageId` already has a waiting or active job. */
function enqueueDelivery(
  jobQueue: PgBoss,
  executor: Database | Transaction,
  messageId: string,
): Promise<string | null> {
  const options = { ...DELIVERY_OPTIONS, singletonKey: messageId, db: fromDrizzle(executor, sql) };
  return jobQueue.send(DELIVERY_QUEUE, { messageId } satisfies DeliveryJob, options);
}

/** Stores `feedback` and its delivery job atomically. Does nothing when its id is already stored. */
export function acceptFeedback({ database, jobQueue }: FeedbackContext, feedback: Feedback): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const [insertedRow] = await transaction
      .insert(feedbackMessages)
      .values(feedback)
      .onConflictDoNothing()
      .returning({ id: feedbackMessages.id });
    if (insertedRow) await enqueueDelivery(jobQueue, transaction, insertedRow.id);
  });
}

/** Enqueues each undelivered message whose retries have run out, and returns their count. */
export async function requeueFailedFeedback({ database, jobQueue }: FeedbackContext): Promise<number> {
  const undeliveredRows = await database
    .select({ id: feedbackMessages.id })
    .from(feedbackMessages)
    .where(isNull(feedbackMessages.deliveredAt))
    .orderBy(feedbackMessages.receivedAt);

  let requeuedCount = 0;
  for (const { id } of undeliveredRows) {
    if ((await enqueueDelivery(jobQueue, database, id)) !== null) requeuedCount += 1;
  }
  return requeuedCount;
}

import { and, eq, isNull, sql } from 'drizzle-orm';
import { createTransport, type Transporter } from 'nodemailer';
import pRetry from 'p-retry';
import type { JobWithMetadata } from 'pg-boss';

import type { Config } from '@/config';
import type { Database } from '@/db/database';
import type { Logger } from '@/logger';

import { composeMail } from './mail';
import { DELIVERY_QUEUE, type DeliveryJob, type FeedbackContext } from './queue';
import { type FeedbackMessage, feedbackMessages } from './tables';

const SMTP_CONNECTION_COUNT = 2;

const WORK_OPTIONS = {
  localConcurrency: SMTP_CONNECTION_COUNT,
  pollingIntervalSeconds: 1,
  burstWhenBatchFull: true,
  includeMetadata: true,
} as const;

/** Requires TLS when `smtpUrl` has a password, unless its query sets `requireTLS` itself. */
function openSmtpTransport(smtpUrl: string): Transporter {
  const { password, searchParams } = new URL(smtpUrl);
  const requireTLS = password !== '' && !searchParams.has('requireTLS');
  return createTransport({ url: smtpUrl, requireTLS, pool: true, maxConnections: SMTP_CONNECTION_COUNT });
}

async function findUndeliveredMessage(database: Database, messageId: string): Promise<FeedbackMessage | undefined> {
  const [message] = await database
    .select()
    .from(feedbackMessages)
    .where(and(eq(feedbackMessages.id, messageId), isNull(feedbackMessages.deliveredAt)));
  return message;
}

/** Retries through a database outage until `signal` aborts, because a failed job would send the mail again. */
async function markDelivered(database: Database, messageId: string, signal: AbortSignal): Promise<void> {
  const update = database
    .update(feedbackMessages)
    .set({ deliveredAt: sql`now()` })
    .where(eq(feedbackMessages.id, messageId));
  await pRetry(() => update.execute(), { retries: Infinity, factor: 1, shouldRetry: () => !signal.aborted });
}

/** Mails each queued message until `jobQueue` stops. */
export async function startDeliveryWorker(
  { database, jobQueue }: FeedbackContext,
  config: Config,
  logger: Logger,
): Promise<void> {
  const transport = openSmtpTransport(config.SMTP_URL);
  jobQueue.once('stopped', () => transport.close());

  async function deliverMessage({ data, signal, retryCount, retryLimit }: JobWithMetadata<DeliveryJob>): Promise<void> {
    const { messageId } = data;
    try {
      const message = await findUndeliveredMessage(database, messageId);
      if (!message) return;
      await transport.sendMail(composeMail(message, config));
      await markDelivered(database, messageId, signal);
      logger.info({ messageId }, 'feedback delivered');
    } catch (error) {
      if (retryCount < retryLimit) logger.warn({ error, messageId, retryCount }, 'feedback delivery failed');
      else logger.error({ error, messageId }, 'feedback retries exhausted; run npm run feedback:requeue');
      throw error;
    }
  }

  await jobQueue.work(DELIVERY_QUEUE, WORK_OPTIONS, async (jobs: JobWithMetadata<DeliveryJob>[]) => {
    for (const job of jobs) await deliverMessage(job);
  });
}

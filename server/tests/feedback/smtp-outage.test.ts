import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import {
  buildFeedback,
  getJobs,
  postFeedback,
  startServerWithSmtp,
  startTestSmtp,
  waitForDelivery,
  waitForJobStates,
} from '@tests/support/feedback';
import { DEFAULT_ENVIRONMENT, startTestServer, useTestDatabase } from '@tests/support/server';

const DAY_SECONDS = 24 * 60 * 60;

const database = useTestDatabase();

/** Posts a message while SMTP is down and waits for its first attempt to fail. */
async function postDuringOutage() {
  const { server, smtp } = await startServerWithSmtp(database);
  const feedback = buildFeedback();
  await smtp.stop();
  await postFeedback(server, feedback).expect(202);
  await waitForJobStates(database, feedback.id, ['retry']);
  return { server, smtp, messageId: feedback.id };
}

async function exhaustRetries(messageId) {
  await database.queryRows('UPDATE pgboss.job SET retry_limit = 1, start_after = now() WHERE singleton_key = $1', [
    messageId,
  ]);
  await waitForJobStates(database, messageId, ['failed']);
}

async function runRequeueCommand() {
  const env = { ...process.env, ...DEFAULT_ENVIRONMENT, DATABASE_URL: database.url };
  const { stdout } = await promisify(execFile)('npm', ['run', 'feedback:requeue'], { env });
  return stdout;
}

test('delivers one mail when SMTP is down and then up', async () => {
  const { smtp, messageId } = await postDuringOutage();

  await smtp.restart();

  await waitForDelivery(database, messageId);
  expect(smtp.getMails(messageId)).toHaveLength(1);
});

test('retries with backoff from 5 seconds, for at least three days', async () => {
  const { messageId } = await postDuringOutage();

  const [job] = await getJobs(database, messageId);
  const minimumDelaysSeconds = Array.from({ length: job.retry_limit }, (_, retryIndex) =>
    Math.min(job.retry_delay * 2 ** retryIndex, job.retry_delay_max),
  );

  expect(job).toMatchObject({ retry_delay: 5, retry_backoff: true });
  expect(minimumDelaysSeconds.reduce((sum, delay) => sum + delay)).toBeGreaterThan(3 * DAY_SECONDS);
});

test('the requeue command delivers a message whose retries ran out', async () => {
  const { smtp, messageId } = await postDuringOutage();
  await exhaustRetries(messageId);
  await smtp.restart();

  const output = await runRequeueCommand();

  await waitForJobStates(database, messageId, ['failed', 'completed']);
  expect(output).toContain('Requeued messages: 1');
  expect(smtp.getMails(messageId)).toHaveLength(1);
});

test('the requeue command skips a message that is still being retried', async () => {
  const { messageId } = await postDuringOutage();

  expect(await runRequeueCommand()).toContain('Requeued messages: 0');
  expect(await getJobs(database, messageId)).toHaveLength(1);
});

test('logs an SMTP refusal without the text and the reply address that it quotes', async () => {
  const feedback = buildFeedback({ text: 'A private remark', replyEmail: 'meena@example.com' });
  const smtp = await startTestSmtp(() => {
    throw new Error(`Refused ${feedback.text} from ${feedback.replyEmail}`);
  });
  const server = await startTestServer(database, { SMTP_URL: smtp.url });

  await postFeedback(server, feedback);

  await waitForJobStates(database, feedback.id, ['retry']);
  expect(server.getLogText()).toContain('"responseCode":450');
  expect(server.getLogText()).not.toMatch(/private remark|meena/);
});

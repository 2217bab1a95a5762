import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { buildFeedback, postFeedback, startTestSmtp, waitForDelivery, waitForJobStates } from '@tests/support/feedback';
import { startTestProcess, useTestDatabase } from '@tests/support/server';

/** Exceeds the 30 seconds for which pg-boss waits for an active job by default. */
const SMTP_REPLY_DELAY_MS = 32_000;

const database = useTestDatabase();

test('finishes a slow delivery on SIGTERM, then exits with code 0', { timeout: 90_000 }, async () => {
  const smtp = await startTestSmtp(() => sleep(SMTP_REPLY_DELAY_MS));
  const serverProcess = await startTestProcess(database, { SMTP_URL: smtp.url });
  const feedback = buildFeedback();
  await postFeedback(serverProcess, feedback);
  await waitForJobStates(database, feedback.id, ['active']);

  const exitCode = await serverProcess.stop('SIGTERM');

  await waitForDelivery(database, feedback.id);
  expect(exitCode).toBe(0);
  expect(smtp.getMails(feedback.id)).toHaveLength(1);
});

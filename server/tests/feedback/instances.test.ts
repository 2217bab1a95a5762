import { setTimeout as sleep } from 'node:timers/promises';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

import { startServerProcess } from '@dev/server-process';
import { buildFeedback, postFeedback, startTestSmtp, waitForDelivery, waitForJobStates } from '@tests/support/feedback';
import { startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

async function startTestProcess(smtp) {
  const { url, stop } = await startServerProcess({ DATABASE_URL: database.url, SMTP_URL: smtp.url });
  onTestFinished(() => stop());
  return { request: supertest(url), stop };
}

test('two instances that receive the same message at once send one mail', async () => {
  const smtp = await startTestSmtp();
  const environment = { SMTP_URL: smtp.url };
  const servers = await Promise.all([startTestServer(database, environment), startTestServer(database, environment)]);
  const feedback = buildFeedback();

  await Promise.all(Array.from({ length: 20 }, (_, index) => postFeedback(servers[index % 2], feedback).expect(202)));

  await waitForDelivery(database, feedback.id);
  expect(smtp.getMails(feedback.id)).toHaveLength(1);
});

test('delivers one mail when the server is killed between the 202 and the delivery', async () => {
  const smtp = await startTestSmtp();
  await smtp.stop();
  const firstProcess = await startTestProcess(smtp);
  const feedback = buildFeedback();
  await postFeedback(firstProcess, feedback).expect(202);
  await waitForJobStates(database, feedback.id, ['retry']);

  await firstProcess.stop('SIGKILL');
  await smtp.restart();
  await startTestProcess(smtp);

  await waitForDelivery(database, feedback.id);
  expect(smtp.getMails(feedback.id)).toHaveLength(1);
});

test('finishes the delivery in flight on SIGTERM, then exits with code 0', async () => {
  const smtp = await startTestSmtp(() => sleep(3000));
  const serverProcess = await startTestProcess(smtp);
  const feedback = buildFeedback();
  await postFeedback(serverProcess, feedback);
  await waitForJobStates(database, feedback.id, ['active']);

  const exitCode = await serverProcess.stop('SIGTERM');

  await waitForDelivery(database, feedback.id);
  expect(exitCode).toBe(0);
  expect(smtp.getMails(feedback.id)).toHaveLength(1);
});

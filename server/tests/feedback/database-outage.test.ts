import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';

import { startDatabaseProxy } from '@tests/support/database-proxy';
import {
  buildFeedback,
  postFeedback,
  startServerWithSmtp,
  startTestSmtp,
  waitForDelivery,
} from '@tests/support/feedback';
import { startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

test('answers 502 while the database is down', async () => {
  const proxy = await startDatabaseProxy(database);
  const server = await startTestServer(proxy);
  proxy.startOutage();

  const response = await postFeedback(server, buildFeedback());

  expect(response.status).toBe(502);
  expect(response.body).toEqual({ error: 'unavailable' });
});

test('delivers the repeated post after the database returns, without a restart', async () => {
  const proxy = await startDatabaseProxy(database);
  const { server, smtp } = await startServerWithSmtp(proxy);
  const feedback = buildFeedback();
  proxy.startOutage();
  await postFeedback(server, feedback).expect(502);

  proxy.endOutage();
  await postFeedback(server, feedback).expect(202);

  await waitForDelivery(database, feedback.id);
  expect(smtp.getMails(feedback.id)).toHaveLength(1);
});

test('sends no second mail when the database goes down just as SMTP accepts the first', async () => {
  const outageDurationMs = 1500;
  const proxy = await startDatabaseProxy(database);
  const smtp = await startTestSmtp(proxy.startOutage);
  const server = await startTestServer(proxy, { SMTP_URL: smtp.url });
  const feedback = buildFeedback();
  await postFeedback(server, feedback);
  await expect.poll(() => smtp.getMails(feedback.id)).toHaveLength(1);

  await sleep(outageDurationMs);
  proxy.endOutage();

  await waitForDelivery(database, feedback.id);
  expect(smtp.getMails(feedback.id)).toHaveLength(1);
});

test('resumes delivery after its database connections stop responding', async () => {
  const proxy = await startDatabaseProxy(database);
  const { server, smtp } = await startServerWithSmtp(proxy);
  const feedback = buildFeedback();
  proxy.suspendConnections();
  onTestFinished(proxy.startOutage);

  await expect.poll(() => postFeedback(server, feedback)).toMatchObject({ status: 202 });

  await waitForDelivery(database, feedback.id);
  expect(smtp.getMails(feedback.id)).toHaveLength(1);
});

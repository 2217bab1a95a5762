import { expect, test } from 'vitest';

import { buildFeedback, postFeedback, startTestSmtp, waitForDelivery, waitForJobStates } from '@tests/support/feedback';
import { startTestProcess, startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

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
  const firstProcess = await startTestProcess(database, { SMTP_URL: smtp.url });
  const feedback = buildFeedback();
  await postFeedback(firstProcess, feedback).expect(202);
  await waitForJobStates(database, feedback.id, ['retry']);

  await firstProcess.stop('SIGKILL');
  await smtp.restart();
  await startTestProcess(database, { SMTP_URL: smtp.url });

  await waitForDelivery(database, feedback.id);
  expect(smtp.getMails(feedback.id)).toHaveLength(1);
});

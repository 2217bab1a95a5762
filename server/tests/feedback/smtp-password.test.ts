import { expect, test } from 'vitest';

import { buildFeedback, postFeedback, startTestSmtp, waitForDelivery, waitForJobStates } from '@tests/support/feedback';
import { startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

/** Posts a message to a server whose SMTP_URL has a password. The SMTP stand-in offers no TLS. */
async function postWithSmtpPassword(queryString = '') {
  const smtp = await startTestSmtp();
  const smtpUrl = `smtp://udaya:password@${new URL(smtp.url).host}${queryString}`;
  const server = await startTestServer(database, { SMTP_URL: smtpUrl });
  const feedback = buildFeedback();
  await postFeedback(server, feedback).expect(202);
  return { server, smtp, messageId: feedback.id };
}

test('refuses to authenticate without TLS', async () => {
  const { server, messageId } = await postWithSmtpPassword();

  await waitForJobStates(database, messageId, ['retry']);

  expect(server.getLogText()).toContain('"code":"ETLS"');
});

test('delivers without TLS when SMTP_URL has requireTLS=false', async () => {
  const { smtp, messageId } = await postWithSmtpPassword('?requireTLS=false');

  await waitForDelivery(database, messageId);

  expect(smtp.getMails(messageId)).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';

import { startStandInSmtp } from '@dev/smtp';

import { startTestServer } from './server';

export function buildFeedback(overrides = {}) {
  return { id: randomUUID(), category: 'suggestion', text: 'Please add Kumbakonam to the city list.', ...overrides };
}

export function postFeedback(server, feedback) {
  return server.request.post('/feedback').send(feedback);
}

/** Starts an SMTP server for the current test. It awaits `beforeAccept` for each mail, and refuses it on a throw. */
export async function startTestSmtp(beforeAccept = () => {}) {
  const mails = [];
  const receiveMail = async (mail) => {
    await beforeAccept(mail);
    mails.push(mail);
  };
  let smtpServer = await startStandInSmtp(receiveMail);
  onTestFinished(() => smtpServer.stop());

  return {
    url: smtpServer.url,
    getMails: (messageId) => mails.filter((mail) => mail.messageId.includes(messageId)),
    stop: () => smtpServer.stop(),
    async restart() {
      smtpServer = await startStandInSmtp(receiveMail, Number(new URL(smtpServer.url).port));
    },
  };
}

export async function startServerWithSmtp(database, environment = {}) {
  const smtp = await startTestSmtp();
  return { smtp, server: await startTestServer(database, { SMTP_URL: smtp.url, ...environment }) };
}

export function getJobs(database, messageId) {
  return database.queryRows('SELECT * FROM pgboss.job WHERE singleton_key = $1 ORDER BY created_on', [messageId]);
}

export async function waitForJobStates(database, messageId, expectedStates) {
  await expect.poll(async () => (await getJobs(database, messageId)).map((job) => job.state)).toEqual(expectedStates);
}

/** Waits until the only job of `messageId` has completed, after which no further mail can arrive. */
export function waitForDelivery(database, messageId) {
  return waitForJobStates(database, messageId, ['completed']);
}

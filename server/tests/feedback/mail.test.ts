import { expect, test } from 'vitest';

import { buildFeedback, postFeedback, startServerWithSmtp, waitForDelivery } from '@tests/support/feedback';
import { useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

async function deliverFeedback(feedback) {
  const { server, smtp } = await startServerWithSmtp(database);
  await postFeedback(server, feedback);
  await waitForDelivery(database, feedback.id);
  return smtp.getMails(feedback.id)[0];
}

test('takes From, To and Subject from the server, whatever the request holds', async () => {
  const feedback = buildFeedback({ category: 'problem', from: 'a@example.com', to: 'b@example.com', subject: 'Hi' });

  expect(await deliverFeedback(feedback)).toMatchObject({
    from: { name: 'Udaya', address: 'feedback@udaya.test' },
    to: [{ address: 'owner@udaya.test' }],
    subject: `Udaya problem ${feedback.id.slice(0, 8)}`,
  });
});

test('derives the Message-ID from the id', async () => {
  const feedback = buildFeedback();

  const mail = await deliverFeedback(feedback);

  expect(mail.messageId).toBe(`<${feedback.id}@udaya.test>`);
});

test('uses the reply address only as Reply-To', async () => {
  const mail = await deliverFeedback(buildFeedback({ replyEmail: 'meena@example.com' }));

  expect(mail.headers.filter(({ value }) => value.includes('meena'))).toMatchObject([
    { key: 'reply-to', value: 'meena@example.com' },
  ]);
  expect(mail.envelopeRecipients).toEqual(['owner@udaya.test']);
  expect(mail.text).not.toContain('meena');
});

test('has no Reply-To without a reply address', async () => {
  const mail = await deliverFeedback(buildFeedback());

  expect(mail.replyTo).toBeUndefined();
});

test('lists the language, app version and platform under the text', async () => {
  const mail = await deliverFeedback(buildFeedback({ language: 'ta', appVersion: '1.4.0', platform: 'android' }));

  expect(mail.text).toContain('Language: ta\nApp version: 1.4.0\nPlatform: android');
});

test.each([
  ['Tamil text', 'ஒவ்வொரு நாளுக்கும் கீழே தமிழ் மாதமும் தேதியும் காட்டுங்கள். நன்றி 🙏'],
  ['header lines', 'Bcc: other@example.com\nSubject: Changed\n\nA new body'],
  ['the SMTP end-of-data line', 'First line\n.\nRCPT TO:<other@example.com>'],
  ['markup and SQL', `<b>Bold</b> &amp; '); DROP TABLE feedback_messages; --`],
  ['one line of 2,000 characters', 'a'.repeat(2000)],
])('delivers %s intact, as plain text', async (_description, text) => {
  const mail = await deliverFeedback(buildFeedback({ text }));

  expect(mail.text.slice(0, text.length)).toBe(text);
  expect(mail.html).toBeUndefined();
  expect(mail.envelopeRecipients).toEqual(['owner@udaya.test']);
});

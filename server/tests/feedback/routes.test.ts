import { describe, expect, test } from 'vitest';

import { buildFeedback, getJobs, postFeedback, startServerWithSmtp, waitForDelivery } from '@tests/support/feedback';
import { useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

function getRows(messageId) {
  return database.queryRows('SELECT * FROM feedback_messages WHERE id = $1', [messageId]);
}

test('stores the trimmed message and its job before it answers 202', async () => {
  const { server } = await startServerWithSmtp(database);
  const feedback = buildFeedback({ text: '\n  The sunrise is late.  ' });

  const response = await postFeedback(server, feedback);

  expect(response).toMatchObject({ status: 202, body: { id: feedback.id } });
  expect(await getRows(feedback.id)).toMatchObject([{ text: 'The sunrise is late.' }]);
  expect(await getJobs(database, feedback.id)).toHaveLength(1);
});

test('stores no row when the job cannot be inserted', async () => {
  const { server } = await startServerWithSmtp(database);
  const feedback = buildFeedback();
  await database.queryRows(`ALTER TABLE pgboss.job ADD CHECK (singleton_key <> '${feedback.id}')`);

  const response = await postFeedback(server, feedback);

  expect(response.status).toBe(502);
  expect(await getRows(feedback.id)).toEqual([]);
});

describe('a repeated id', () => {
  test('sends nothing more when the response was lost after the commit', async () => {
    const { server, smtp } = await startServerWithSmtp(database);
    const feedback = buildFeedback();
    await postFeedback(server, feedback);
    await waitForDelivery(database, feedback.id);

    const response = await postFeedback(server, feedback);

    await waitForDelivery(database, feedback.id);
    expect(response.status).toBe(202);
    expect(smtp.getMails(feedback.id)).toHaveLength(1);
  });

  test('is recognized in upper case', async () => {
    const { server, smtp } = await startServerWithSmtp(database);
    const feedback = buildFeedback();

    await postFeedback(server, { ...feedback, id: feedback.id.toUpperCase() });
    await postFeedback(server, feedback);

    await waitForDelivery(database, feedback.id);
    expect(smtp.getMails(feedback.id)).toHaveLength(1);
  });
});

test('refuses a header injection in the reply address and stores nothing', async () => {
  const { server } = await startServerWithSmtp(database);
  const feedback = buildFeedback({ replyEmail: 'meena@example.com\r\nBcc: other@example.com' });

  const response = await postFeedback(server, feedback);

  expect(response).toMatchObject({ status: 400, body: { error: 'invalid_input' } });
  expect(await getRows(feedback.id)).toEqual([]);
});

test('answers 413 to an oversized body', async () => {
  const { server } = await startServerWithSmtp(database);

  const response = await postFeedback(server, buildFeedback({ text: 'a'.repeat(1_000_000) }));

  expect(response).toMatchObject({ status: 413, body: { error: 'payload_too_large' } });
});

test('accepts the longest text with every character escaped', async () => {
  const { server } = await startServerWithSmtp(database);
  const body = JSON.stringify(buildFeedback({ text: '🙏'.repeat(2000) })).replaceAll('🙏', '\\ud83d\\ude4f');

  const response = await server.request.post('/feedback').type('json').send(body);

  expect(response.status).toBe(202);
});

test.each([
  ['malformed JSON', 'json', '{"text": '],
  ['a JSON array', 'json', '[]'],
  ['a form', 'form', 'text=Please+add+my+town'],
])('answers 400 to %s', async (_description, contentType, body) => {
  const { server } = await startServerWithSmtp(database);

  const response = await server.request.post('/feedback').type(contentType).send(body);

  expect(response.status).toBe(400);
  expect(response.body).toEqual({ error: 'invalid_input' });
});

import { afterEach, expect, test } from 'vitest';

import { buildFeedback, postFeedback, startServerWithSmtp } from '@tests/support/feedback';
import { useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

afterEach(() => database.queryRows('DELETE FROM rate_limits'));

async function startLimitedServer(environment = {}) {
  const { server } = await startServerWithSmtp(database, {
    FEEDBACK_RATE_LIMIT: '1',
    API_RATE_LIMIT: '1',
    ...environment,
  });
  return server;
}

function postFrom(server, forwardedAddress) {
  return postFeedback(server, buildFeedback()).set('X-Forwarded-For', forwardedAddress);
}

test('answers 429 over the feedback limit, with the rest of the 10 minutes as Retry-After', async () => {
  const server = await startLimitedServer();
  await postFeedback(server, buildFeedback()).expect(202);

  const response = await postFeedback(server, buildFeedback());

  expect(response).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
  expect(Math.ceil(response.headers['retry-after'] / 60)).toBe(10);
});

test('counts across instances', async () => {
  const [firstServer, secondServer] = [await startLimitedServer(), await startLimitedServer()];
  await postFeedback(firstServer, buildFeedback());

  const response = await postFeedback(secondServer, buildFeedback());

  expect(response.status).toBe(429);
});

test.each([
  ['203.0.113.1', '203.0.113.2'],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('counts the forwarded addresses %s and %s separately', async (firstAddress, secondAddress) => {
  const server = await startLimitedServer({ TRUST_PROXY: '1' });
  await postFrom(server, firstAddress);

  const response = await postFrom(server, secondAddress);

  expect(response.status).toBe(202);
});

test('counts the addresses of one IPv6 /64 together', async () => {
  const server = await startLimitedServer({ TRUST_PROXY: '1' });
  await postFrom(server, '2001:db8:0:1::1');

  const response = await postFrom(server, '2001:db8:0:1:ffff::2');

  expect(response.status).toBe(429);
});

test('ignores X-Forwarded-For by default', async () => {
  const server = await startLimitedServer();
  await postFrom(server, '203.0.113.1');

  const response = await postFrom(server, '203.0.113.2');

  expect(response.status).toBe(429);
});

test('accepts feedback from an address that is over the read limit', async () => {
  const server = await startLimitedServer();
  await server.request.get('/trains/12951');
  await server.request.get('/trains/12951').expect(429);

  const response = await postFeedback(server, buildFeedback());

  expect(response.status).toBe(202);
});

test('does not limit the health check', async () => {
  const server = await startLimitedServer();
  await server.request.get('/health');

  const response = await server.request.get('/health');

  expect(response.status).toBe(200);
});

import { expect, test } from 'vitest';

import { startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

test('sends security headers and does not name the framework', async () => {
  const server = await startTestServer(database);

  const { headers } = await server.request.get('/health');

  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.any(String),
  });
  expect(headers).not.toHaveProperty('x-powered-by');
});

test('answers an unknown path with a JSON 404', async () => {
  const server = await startTestServer(database);

  const response = await server.request.get('/unknown');

  expect(response).toMatchObject({ status: 404, body: { error: 'not_found' } });
});

test.each(['/pnr/4521873690', '/pnr/4521873690/unknown', '/pnr/4521873690%E0', '/health?pnr=4521873690'])(
  'logs the request %s without the PNR',
  async (path) => {
    const server = await startTestServer(database);

    await server.request.get(path);

    await expect.poll(server.getLogText).toContain('request completed');
    expect(server.getLogText()).not.toContain('4521873690');
  },
);

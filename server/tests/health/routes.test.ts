import { expect, onTestFinished, test } from 'vitest';

import { startDatabaseProxy } from '@tests/support/database-proxy';
import { startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

test('answers 200 when the database answers', async () => {
  const server = await startTestServer(database);

  const response = await server.request.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('answers 502 when the database is down', async () => {
  const proxy = await startDatabaseProxy(database);
  const server = await startTestServer(proxy);
  proxy.startOutage();

  const response = await server.request.get('/health');

  expect(response).toMatchObject({ status: 502, body: { error: 'unavailable' } });
});

test('answers 502 when the database stops responding', async () => {
  const proxy = await startDatabaseProxy(database);
  const server = await startTestServer(proxy);
  await server.request.get('/health');
  proxy.suspendConnections();
  onTestFinished(proxy.startOutage);

  const response = await server.request.get('/health');

  expect(response.status).toBe(502);
});

import { expect, test } from 'vitest';

import { startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

test('answers 200 when the database answers', async () => {
  const server = await startTestServer(database);

  const response = await server.request.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';

import { createErrorHandler } from '@/http/error-handler';
import { HttpError } from '@/http/errors';
import { createLogger } from '@/logger';

test.each([
  [new HttpError('not_found', 'no such train'), 404, 'not_found'],
  [new HttpError('unavailable', 'quota exhausted'), 502, 'unavailable'],
  [new TypeError('stops is not iterable'), 500, 'internal_error'],
])('answers %s with status %i and only the code %s', async (error, expectedStatus, expectedCode) => {
  const app = express()
    .get('/', () => Promise.reject(error))
    .use(createErrorHandler(createLogger({ write: () => {} })));

  const response = await supertest(app).get('/');

  expect(response.status).toBe(expectedStatus);
  expect(response.body).toEqual({ error: expectedCode });
});

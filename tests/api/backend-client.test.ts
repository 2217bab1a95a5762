import { delay, http, HttpResponse } from 'msw';

import { createBackendClient, getResponseData } from '@/api/backend-client';
import { TEST_BACKEND_URL } from '@dev/stand-ins';
import { network } from '@tests/support/network';

afterEach(() => jest.useRealTimers());

async function getHealth(resolver) {
  network.use(http.get(`${TEST_BACKEND_URL}/health`, resolver));
  return getResponseData(await createBackendClient(TEST_BACKEND_URL).GET('/health'));
}

test('returns the body of a successful response', async () => {
  expect(await getHealth(() => HttpResponse.json({ status: 'ok' }))).toEqual({ status: 'ok' });
});

test.each([
  [400, 'invalid_input', 'invalidInput'],
  [404, 'not_found', 'notFound'],
  [413, 'payload_too_large', 'invalidInput'],
  [429, 'rate_limited', 'rateLimited'],
  [500, 'internal_error', 'unavailable'],
  [502, 'unavailable', 'unavailable'],
])('throws %i %s as %s', async (status, error, kind) => {
  await expect(getHealth(() => HttpResponse.json({ error }, { status }))).rejects.toMatchObject({ kind });
});

test.each([
  ['a network failure', 'network', () => HttpResponse.error()],
  ["a proxy's 404 page", 'unavailable', () => HttpResponse.html('<h1>Not Found</h1>', { status: 404 })],
  ["a captive portal's 200 page", 'unexpectedResponse', () => HttpResponse.html('<h1>Sign in to Wi-Fi</h1>')],
  ['an empty 200', 'unexpectedResponse', () => new HttpResponse()],
])('throws %s as %s', async (_description, kind, resolver) => {
  await expect(getHealth(resolver)).rejects.toMatchObject({ kind });
});

test.each([
  [{ 'Retry-After': '120' }, 120_000],
  [{ 'Retry-After': 'Thu, 14 Jan 2027 04:01:30 GMT', Date: 'Thu, 14 Jan 2027 04:00:00 GMT' }, 90_000],
  [{ 'Retry-After': 'soon' }, null],
  [{}, null],
])('reads the headers %j as a delay of %s ms', async (headers, retryAfterMs) => {
  await expect(getHealth(() => new HttpResponse(null, { status: 429, headers }))).rejects.toMatchObject({
    retryAfterMs,
  });
});

test.each([
  ['no response', () => delay('infinite')],
  ['a body that never ends', () => new HttpResponse(new ReadableStream())],
])('times out after 10 seconds of %s', async (_description, resolver) => {
  jest.useFakeTimers();
  const onError = jest.fn();
  getHealth(resolver).catch(onError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

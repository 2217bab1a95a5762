import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import {
  buildUpstreamUrl,
  createRowListSchema,
  createUpstreamSignal,
  fetchUpstreamJson,
  parseUpstreamData,
} from '@/feeds/upstream';
import { respondWithJson, startFakeUpstream } from '@tests/support/upstream';

describe('buildUpstreamUrl', () => {
  test.each(['https://feed.test/v1', 'https://feed.test/v1/'])('keeps the prefix of %s', (baseUrl) => {
    expect(buildUpstreamUrl(baseUrl, '/trains').href).toBe('https://feed.test/v1/trains');
  });

  test('encodes query values', () => {
    expect(buildUpstreamUrl('https://feed.test', '/', { q: 'a&limit=9#' }).search).toBe('?q=a%26limit%3D9%23');
  });
});

describe('fetchUpstreamJson', () => {
  async function fetchFrom(handleRequest, signal = createUpstreamSignal()) {
    const upstream = await startFakeUpstream(handleRequest);
    return fetchUpstreamJson(new URL(upstream.url), signal);
  }

  test('returns the body of an error status', async () => {
    await expect(fetchFrom(respondWithJson({ reason: 'quota' }, 429))).resolves.toEqual({ reason: 'quota' });
  });

  test('rejects an HTML page', async () => {
    const result = fetchFrom((_request, response) => response.status(503).send('<h1>Down</h1>'));

    await expect(result).rejects.toThrow('answered HTTP 503 without a JSON body');
  });

  test('rejects a dropped connection', async () => {
    await expect(fetchFrom((request) => request.socket.destroy())).rejects.toThrow('is unreachable');
  });

  test('times out on a body that never ends', async () => {
    const result = fetchFrom((_request, response) => response.write('{"data":'), AbortSignal.timeout(200));

    await expect(result).rejects.toThrow('timed out');
  });
});

describe('parseUpstreamData', () => {
  test('names the invalid field and not its value', () => {
    const parse = () => parseUpstreamData(z.object({ count: z.number() }), { count: 'secret' });

    expect(parse).toThrow(/^upstream data is invalid at \$\.count$/);
  });
});

describe('createRowListSchema', () => {
  const schema = createRowListSchema(z.number());

  test('drops malformed rows', () => {
    expect(schema.parse([1, 'two', null, 3])).toEqual([1, 3]);
  });

  test('accepts an empty list', () => {
    expect(schema.parse([])).toEqual([]);
  });

  test('rejects a list of only malformed rows', () => {
    expect(schema.safeParse(['one', 'two']).success).toBe(false);
  });
});

import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';

import { parseConfig } from '@/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://udaya@db.example.com/udaya',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  FEEDBACK_FROM: 'Udaya <feedback@example.com>',
  FEEDBACK_TO: 'owner@example.com',
};

test('defaults to loopback, no trusted proxy, 30 posts and 300 reads', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: 0,
    FEEDBACK_RATE_LIMIT: 30,
    API_RATE_LIMIT: 300,
  });
});

test('.env.example states the real defaults', () => {
  const exampleSettings = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(parseConfig({ ...exampleSettings, ...REQUIRED_SETTINGS })).toEqual(parseConfig(REQUIRED_SETTINGS));
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://db.example.com/udaya'],
  ['SMTP_URL', ''],
  ['FEEDBACK_TO', 'owner'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'yes'],
  ['API_RATE_LIMIT', '0'],
])('names %s when its value is %j', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});

import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { HttpError } from '@/http/errors';
import { createLogger } from '@/logger';

function getLogLine(fields) {
  const lines = [];
  createLogger({ write: (line) => lines.push(line) }).error(fields, 'failed');
  return lines[0];
}

test.each(['pnr', 'text', 'replyEmail', 'apiKey', 'authorization', 'url'])('redacts the field %s', (key) => {
  expect(getLogLine({ [key]: 'confidential', request: { [key]: 'confidential' } })).not.toContain('confidential');
});

test('omits the parameters of a failed query, even those that look like stack frames', () => {
  const error = new DrizzleQueryError('insert', ['It crashes\n    at confidential'], new Error('confidential'));

  expect(getLogLine({ error })).not.toContain('confidential');
});

test('keeps the message of an HttpError and the code and stack frames of its cause', () => {
  const cause = Object.assign(new Error('refused'), { code: 'ECONNREFUSED' });

  const { error } = JSON.parse(getLogLine({ error: new HttpError('unavailable', 'query failed', { cause }) }));

  expect(error).toMatchObject({ message: 'query failed', cause: { code: 'ECONNREFUSED' } });
  expect(error.cause.frames[0]).toContain('logger.test.ts');
});

import { execFileSync } from 'node:child_process';

import { CHENNAI } from '@tests/fixtures/locations';

function computeInDeviceZone(timeZone: string) {
  const input = JSON.stringify({ date: '2019-03-10', place: CHENNAI });
  const nodeArguments = ['--import', 'tsx', require.resolve('./print-almanac'), input];
  return JSON.parse(
    execFileSync(process.execPath, nodeArguments, { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' }),
  );
}

test.each([
  ['America/Los_Angeles', -480],
  ['Pacific/Kiritimati', 840],
])('a device in %s computes the same almanac as one in India', (timeZone, deviceOffsetMinutes) => {
  const { results } = computeInDeviceZone('Asia/Kolkata');
  expect(computeInDeviceZone(timeZone)).toEqual({ deviceOffsetMinutes, results });
});

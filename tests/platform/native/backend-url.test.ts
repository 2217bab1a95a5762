import { Platform } from 'react-native';

import { resolveBackendUrl } from '@/platform/native/backend-url';

describe('a debug build', () => {
  test.each([
    ['android', 'http://10.0.2.2:3000'],
    ['ios', 'http://127.0.0.1:3000'],
  ] as const)('on %s defaults to %s', (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(resolveBackendUrl(undefined, true)).toBe(expectedUrl);
  });

  test('accepts an http URL', () => {
    expect(resolveBackendUrl('http://laptop.local:3000', true)).toBe('http://laptop.local:3000');
  });
});

describe('a release build', () => {
  test('accepts an https URL', () => {
    expect(resolveBackendUrl('https://api.udaya.test', false)).toBe('https://api.udaya.test');
  });

  test.each([undefined, '', 'http://api.udaya.test', 'api.udaya.test'])('rejects %p', (url) => {
    expect(() => resolveBackendUrl(url, false)).toThrow('BACKEND_URL must be an https URL');
  });
});

import { createGoogleCalendarClient } from '@/api/google-calendar';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('fails as a network error when Google does not answer within 10 s', async () => {
  jest.useFakeTimers();
  const waitForAbort = (_request, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject));
  jest.spyOn(globalThis, 'fetch').mockImplementation(waitForAbort);
  const client = createGoogleCalendarClient({ baseUrl: 'https://google.test', getAccessToken: async () => 'token' });
  const onError = jest.fn();

  client.getEvent('a1').catch(onError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'network' }));
});
